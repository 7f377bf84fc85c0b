import { html } from 'htm/preact';
import { useLayoutEffect, useRef, useState } from 'preact/hooks';
import { describeCause, describeFault } from '../../../contract/faults/index.js';
import { useWords } from '../words/context.js';
import { forgetDraft, keepDraft, saveDraft, withdraw } from './drafts.js';
import { Field } from './Field.js';
import { FORMS } from './forms.js';
import { Heading } from './Heading.js';
import { useEditorialWords } from './words/index.js';

/** A fault of an article's size, or of a line, can only come from its text. */
const fieldOf = (fault, kind) =>
  kind === 'articles' && (fault.line || ['body', 'size'].includes(fault.part)) ? 'body' : fault.field;

/** What a refusal says: `byField` for the fields shown, and `general` for the rest. */
function explain({ reason, field, values, faults = [] }, { kind, names, words, say, language }) {
  const sentence =
    reason === 'duplicate'
      ? words.duplicate(say.signature(values))
      : (words.refusals[reason] ?? words.refusals.defect);
  if (names.includes(field)) return { byField: { [field]: sentence }, general: [words.refusals.invalid] };
  const [byField, general] = [{}, [sentence]];
  for (const fault of faults) {
    const name = reason === 'invalid' ? fieldOf(fault, kind) : undefined;
    if (!names.includes(name)) general.push(describeFault(fault, language));
    else byField[name] ??= fault.code === 'missing' ? words.missing : describeCause(fault, language);
  }
  return { byField, general };
}

/** The one form behind every kind of record. `onClose` gets 'saved', 'withdrawn' or nothing, and the values. */
export function Form({ opened, board, lists, onClose }) {
  const {
    say,
    words: { code: language },
  } = useWords();
  const words = useEditorialWords();
  const [draft, setDraft] = useState(opened);
  const [refusal, setRefusal] = useState(opened.faults && { reason: 'unreadable', faults: opened.faults });
  // By field: what someone else saved there while this form was open.
  const [theirs, setTheirs] = useState({});
  const [mended, setMended] = useState([]);
  const [busyWith, setBusyWith] = useState();
  const [question, setQuestion] = useState();
  const latest = useRef(opened);
  const form = useRef();

  const { kind, id, was, values, isEdited } = draft;
  const fields = FORMS[kind].fields
    .filter(({ isShown }) => !isShown || isShown(draft))
    .map((field) => ({ ...field, ...board.state.rules[kind]?.[field.name] }));
  const names = fields.map(({ name }) => name);
  const { byField = {}, general } = refusal ? explain(refusal, { kind, names, words, say, language }) : {};

  useLayoutEffect(() => {
    const first = form.current.querySelector('.entry.refused') ?? form.current.querySelector('[role=alert]');
    first?.scrollIntoView({ block: 'center' });
    first?.querySelector('input, select, textarea')?.focus({ preventScroll: true });
  }, [refusal]);

  function update(changes) {
    latest.current = { ...latest.current, ...changes, isEdited: true };
    keepDraft(latest.current);
    setDraft(latest.current);
  }

  function edit(edits) {
    update({ values: { ...latest.current.values, ...edits } });
    setMended((earlier) => [...new Set([...earlier, ...Object.keys(edits)])]);
  }

  function settleClash(name, chosen) {
    update({ was: { ...was, [name]: theirs[name] } });
    edit({ [name]: chosen });
    setTheirs(({ [name]: settled, ...others }) => others);
  }

  function refuse(reasons) {
    setMended([]);
    setRefusal(reasons);
  }

  function finish(outcome) {
    forgetDraft(draft);
    onClose(outcome, values);
  }

  async function send(outcome, request) {
    setBusyWith('request');
    setQuestion();
    const { answer, refusal: refused, silence } = await request;
    setBusyWith();
    if (answer) finish(outcome);
    else refuse(refused ?? { reason: silence });
    return refused;
  }

  async function save(event) {
    event.preventDefault();
    const missing = fields.filter(({ name, isRequired }) => isRequired && !values[name]?.trim());
    if (missing.length > 0) {
      refuse({ reason: 'invalid', faults: missing.map(({ name }) => ({ field: name, code: 'missing' })) });
      return;
    }
    const refused = await send('saved', saveDraft(draft, update));
    setTheirs(refused?.reason === 'changed' ? refused.values : {});
    if (refused?.reason === 'duplicate') update({ isConfirmed: true });
    if (refused?.reason === 'withdrawn') update({ id: undefined, was: {} });
  }

  async function withdrawRecord() {
    const refused = await send('withdrawn', withdraw(draft));
    if (refused?.reason !== 'changed') return;
    const untouched = Object.entries(refused.values).filter(([name]) => values[name] === was[name]);
    update({ was: { ...was, ...refused.values }, values: { ...values, ...Object.fromEntries(untouched) } });
    refuse({ reason: 'changedBeforeWithdrawal' });
  }

  const actions = { withdraw: withdrawRecord, discard: () => finish() };
  const offer = (action) =>
    html`<button type="button" class="quiet" onClick=${() => setQuestion(action)}>
      ${words[action].offer}
    </button>`;
  const title = id || !FORMS[kind].hasList ? words.kinds[kind].one : words.kinds[kind].add;

  return html`
    <form ref=${form} class="card" aria-label=${title} novalidate onSubmit=${save}>
      <${Heading} title=${title} onBack=${() => onClose()} />
      ${general && html`<div class="notice failed" role="alert">${general.map((line) => html`<p>${line}</p>`)}</div>`}
      <fieldset class="entries" inert=${busyWith === 'request'}>
        ${fields.map(
          (field) => html`
            <${Field}
              key=${field.name}
              field=${field}
              draft=${draft}
              board=${board}
              lists=${lists}
              error=${mended.includes(field.name) ? undefined : byField[field.name]}
              theirs=${theirs[field.name]}
              onEdit=${edit}
              onSettle=${(chosen) => settleClash(field.name, chosen)}
              onBusy=${(isBusy) => setBusyWith(isBusy ? 'photo' : undefined)}
            />
          `,
        )}
      </fieldset>
      <button class="primary" disabled=${Boolean(busyWith)}>
        ${busyWith === 'request' ? words.saving : words.save}
      </button>
      ${
        question
          ? html`
              <div class="notice stack prompt" role="alert">
                <p>${words[question].question}</p>
                <button type="button" class="danger" onClick=${actions[question]}>
                  ${words[question].confirm}
                </button>
                <button type="button" onClick=${() => setQuestion()}>${words.cancel}</button>
              </div>
            `
          : !busyWith &&
            html`<div class="tools">
              ${isEdited && offer('discard')} ${id && kind !== 'teams' && offer('withdraw')}
            </div>`
      }
    </form>
  `;
}
