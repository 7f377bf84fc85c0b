import { html } from 'htm/preact';
import { useLayoutEffect, useRef } from 'preact/hooks';
import { useWords } from '../words/context.js';

/** A form that takes the place of a match's buttons. The rest of the page stays in use. */
export function Panel({ title, onClose, onSubmit, isBusy, refusal, children }) {
  const { words, say } = useWords();
  const form = useRef();
  const alert = useRef();

  useLayoutEffect(() => {
    const card = form.current.closest('.card');
    (form.current.querySelector('[type=search]') ?? form.current).focus({ preventScroll: true });
    card.scrollIntoView({ block: 'nearest' });
  }, []);
  useLayoutEffect(() => void alert.current?.scrollIntoView({ block: 'center' }), [refusal]);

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
    >
      <header>
        <h3>${title}</h3>
        <button type="button" class="quiet" onClick=${onClose}>
          ${onSubmit ? words.cancel : words.close}
        </button>
      </header>
      ${refusal && html`<p ref=${alert} class="notice failed" role="alert"><strong>${words.receipt.refused}</strong> ${say.refusal(refusal)}</p>`}
      <fieldset class="stack" disabled=${isBusy}>${children}</fieldset>
    </form>
  `;
}
