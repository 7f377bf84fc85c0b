import { html } from 'htm/preact';
import { useEffect, useRef, useState } from 'preact/hooks';
import { Icon } from '../components/Icon.js';
import { ask } from '../state/ask.js';
import { keep, keptUnder } from '../state/storage.js';
import { useWords } from '../words/context.js';
import { keptDrafts, newDraft } from './drafts.js';
import { Form } from './Form.js';
import { FORMS } from './forms.js';
import { LostText } from './LostText.js';
import { RecordList } from './RecordList.js';
import { useEditorialWords } from './words/index.js';

const PLACE = 'editorial.place';
const RETRY_MS = 3000;

function placeBeforeReload() {
  const [{ kind, key } = {}] = keptUnder(PLACE);
  return {
    kind: FORMS[kind]?.hasList ? kind : undefined,
    draft: keptDrafts().find((one) => one.key === key),
  };
}

const summaryOf = (values) => values.title || values.name || values.playerName || values.reason;

const MenuRow = ({ title, detail, onClick }) => html`
  <li>
    <button class="row" onClick=${onClick}>
      <span><strong>${title}</strong><small>${detail}</small></span>
      <${Icon} name="right" tone="muted" />
    </button>
  </li>
`;

function Menu({ onKind, onDraft }) {
  const words = useEditorialWords();
  const drafts = keptDrafts();
  return html`
    ${
      drafts.length > 0 &&
      html`
        <section class="card" aria-label=${words.unfinished}>
          <h2>${words.unfinished}</h2>
          <ul class="rows">
            ${drafts.map((draft) => html`<${MenuRow} key=${draft.key} title=${words.kinds[draft.kind].one} detail=${summaryOf(draft.values)} onClick=${() => onDraft(draft)} />`)}
          </ul>
        </section>
      `
    }
    <nav class="card" aria-label=${words.menu}>
      <h2>${words.menu}</h2>
      <ul class="rows">
        ${Object.entries(words.kinds).map(([kind, { title, about }]) => html`<${MenuRow} key=${kind} title=${title} detail=${about} onClick=${() => onKind(kind)} />`)}
      </ul>
    </nav>
  `;
}

/** A menu, the list of one kind of record, or a form. */
export function Editorial({ board, isShown }) {
  const words = useEditorialWords();
  const { say } = useWords();
  const [place, setPlace] = useState(placeBeforeReload);
  const [lists, setLists] = useState();
  const top = useRef();
  const { kind, draft, notice, receipt } = place;

  useEffect(() => {
    let isCurrent = isShown;
    async function load() {
      if (!isCurrent) return;
      const { answer } = await ask('editorial');
      if (!answer) setTimeout(load, RETRY_MS);
      else if (isCurrent) setLists(answer);
    }
    load();
    return () => (isCurrent = false);
  }, [place, isShown, board.state.otherLosses.length]);

  function goTo(next) {
    keep(PLACE, { kind: next.kind, key: next.draft?.key });
    setPlace(next);
    scrollTo(0, 0);
    top.current.focus({ preventScroll: true });
  }

  const add = (wanted) =>
    goTo({ kind, draft: newDraft(wanted, { values: FORMS[wanted].defaults?.(board.state) }) });

  async function open(wanted, id) {
    const kept = keptDrafts().find((one) => one.kind === wanted && (one.id ?? one.kind) === id);
    if (kept) return goTo({ kind, draft: kept });
    const { answer, refusal, silence } = await ask(`editorial/${wanted}?${new URLSearchParams({ id })}`);
    if (answer)
      return goTo({
        kind,
        draft: { ...newDraft(wanted, { id, was: answer.values }), faults: answer.faults },
      });
    if (refusal?.reason === 'withdrawn' && !FORMS[wanted].hasList) return add(wanted);
    return goTo({ kind, notice: words.notices[silence ? 'notOpened' : 'alreadyWithdrawn'] });
  }

  function choose(wanted) {
    if (FORMS[wanted].hasList) goTo({ kind: wanted });
    else if (wanted === 'teams') add(wanted);
    else open(wanted, wanted);
  }

  function close(outcome, values) {
    if (!outcome) return goTo({ kind });
    const name = summaryOf(values) ?? words.kinds[draft.kind].one;
    const isHeld = outcome === 'saved' && Date.parse(values.publishedAt) > board.now();
    const { receipts } = words;
    goTo({
      kind,
      receipt: isHeld ? receipts.held(name, say.kickoff(values.publishedAt)) : receipts[outcome](name),
    });
    return board.refresh({ withSchedule: true });
  }

  function page() {
    if (draft)
      return html`<${Form}
        key=${draft.key}
        opened=${draft}
        board=${board}
        lists=${lists}
        onClose=${close}
      />`;
    if (!kind) return html`<${Menu} onKind=${choose} onDraft=${(kept) => goTo({ draft: kept })} />`;
    return html`
      <${RecordList}
        kind=${kind}
        records=${lists?.[kind]}
        teams=${board.state.teams}
        onAdd=${() => add(kind)}
        onOpen=${(id) => open(kind, id)}
        onBack=${() => goTo({})}
      />
    `;
  }

  return html`
    <div ref=${top} class="editorial" tabindex="-1" hidden=${!isShown}>
      <div role="status">
        ${receipt && html`<p class="notice done">${receipt}</p>`}
        ${notice && html`<p class="notice">${notice}</p>`}
      </div>
      <${LostText} board=${board} />
      ${page()}
    </div>
  `;
}
