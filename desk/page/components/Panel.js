import { html } from 'htm/preact';
import { createContext } from 'preact';
import { useContext, useLayoutEffect, useRef, useState } from 'preact/hooks';
import { useWords } from '../words/context.js';

const Answer = createContext({});

export const useIsRefused = (name) => useContext(Answer).refusal?.field === name;

/** Why the form was not saved, or the desk's question about it. */
function Refusal({ id, isAtField }) {
  const { words, say } = useWords();
  const { match, refusal, onConfirm, onClose } = useContext(Answer);
  const notice = useRef();
  useLayoutEffect(() => void notice.current.scrollIntoView({ block: 'center' }), [refusal]);
  const text = say.refusal(refusal, { match, isAtField });
  const place = isAtField ? 'at-field' : '';

  if (!refusal.question)
    return html`
      <p ref=${notice} id=${id} class="notice failed ${place}" role="alert">
        <strong>${words.receipt.refused}</strong> ${text}
      </p>
    `;
  return html`
    <div ref=${notice} id=${id} class="notice question ${place}" role="alert">
      <p>${text}</p>
      ${!isAtField && html`<button type="button" class="primary" onClick=${onClose}>${words.question.no}</button>`}
      <button type="button" onClick=${onConfirm}>${words.question.yes}</button>
    </div>
  `;
}

/** The place for a refusal of any of these fields. */
export function RefusalAt({ id, names }) {
  const { refusal } = useContext(Answer);
  return refusal && names.includes(refusal.field) ? html`<${Refusal} id=${id} isAtField />` : null;
}

/** A form that takes the place of a match's buttons. The rest of the page stays in use. */
export function Panel({ title, match, onClose, onSubmit, onConfirm, isBusy, refusal, children }) {
  const { words } = useWords();
  const form = useRef();
  // A refusal that has no field in this form goes at its top.
  const [atTop, setAtTop] = useState();
  const isAtTop = refusal && atTop === refusal;
  // A yes sends the entry as it was asked about, so the question goes as soon as the form is changed.
  const [outdated, setOutdated] = useState();
  const shown = refusal?.question && refusal === outdated ? undefined : refusal;

  useLayoutEffect(() => {
    const card = form.current.closest('.card');
    (form.current.querySelector('[type=search]') ?? form.current).focus({ preventScroll: true });
    card.scrollIntoView({ block: 'nearest' });
  }, []);
  useLayoutEffect(() => setAtTop(form.current.querySelector('.at-field') ? undefined : refusal), [refusal]);

  function submit(event) {
    event.preventDefault();
    onSubmit?.(event.submitter?.value);
  }

  function onKeyDown(event) {
    if (event.key === 'Escape') onClose();
    // Enter in a field presses the first submit button, which among players would be the goalkeeper's.
    const hasSeveral = [...form.current.elements].filter(({ type }) => type === 'submit').length > 1;
    if (event.key === 'Enter' && event.target.matches('input') && hasSeveral) event.preventDefault();
  }

  return html`
    <form
      ref=${form}
      class="panel"
      aria-label=${title}
      tabindex="-1"
      onSubmit=${submit}
      onKeyDown=${onKeyDown}
      onInput=${() => setOutdated(refusal)}
    >
      <header>
        <h3>${title}</h3>
        <button type="button" class="quiet" onClick=${onClose}>
          ${onSubmit ? words.cancel : words.close}
        </button>
      </header>
      <fieldset class="stack" disabled=${isBusy}>
        <${Answer.Provider} value=${{ match, refusal: shown, onConfirm, onClose }}>
          ${isAtTop && html`<${Refusal} />`}
          <div class="stack" hidden=${Boolean(isAtTop && refusal.question)}>${children}</div>
        <//>
      </fieldset>
    </form>
  `;
}
