// The privacy policy as a public page. It holds both languages, so a reader's request names neither.
import { POLICY_PATH, privacyPolicy } from '../../contract/privacyPolicy.js';
import { answerOf } from '../feed/answer.js';
import { send } from './send.js';

const HEADERS = {
  'Cache-Control': 'no-cache',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'",
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
};

const STYLE = `
  :root { color-scheme: light dark; --page: #fdfefe; --text: #131a25; --muted: #41567c; --bar: #1f56b5; --card: #dce7f9; }
  @media (prefers-color-scheme: dark) {
    :root { --page: #0e131b; --text: #ebeef5; --muted: #a4b4d0; --bar: #1e2839; --card: #2a3850; }
  }
  body { margin: 0; background: var(--page); color: var(--text); font: 1rem/1.5 system-ui, sans-serif; overflow-wrap: anywhere; }
  header { position: sticky; top: 0; background: var(--bar); }
  nav, article { max-width: 40rem; margin: auto; padding: 0 1rem; }
  nav { display: flex; gap: 1.5rem; }
  nav a { padding: 1rem 0; color: #fff; font-weight: 600; }
  article { padding-block: 1.5rem 2rem; scroll-margin-top: 3.5rem; }
  article + article { border-top: 1px solid var(--muted); }
  h1 { margin: 0 0 0.5rem; font-size: 1.5rem; line-height: 1.2; }
  h2 { margin: 1.5rem 0 0.25rem; font-size: 1.125rem; }
  p { margin: 0; }
  .publisher { color: var(--muted); }
  .promise { margin-top: 1rem; padding: 1rem; border-radius: 10px; background: var(--card); }`;

const escaped = (text) => text.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);

const publisherLine = (label, value) =>
  value ? `<p class="publisher">${label}: <bdi>${escaped(value)}</bdi></p>` : '';

const sectionOf = ({ heading, text }) => `<h2>${escaped(heading)}</h2><p>${escaped(text)}</p>`;

const articleOf = (language, policy, publisher) => `
<article id="${language}" lang="${language}">
<h1>${policy.title}</h1>
${publisherLine(policy.publishedBy, publisher?.name)}
${publisherLine(policy.contact, publisher?.contact ?? publisher?.website)}
<p class="promise"><strong>${escaped(policy.promise)}</strong> ${escaped(policy.summary)}</p>
${Object.values(policy.sections).map(sectionOf).join('\n')}
</article>`;

function pageOf(publisher) {
  const policies = Object.entries(privacyPolicy);
  const title = [...policies.map(([, policy]) => policy.title), publisher?.name].filter(Boolean).join(' · ');
  const links = policies.map(
    ([language, { languageName }]) => `<a href="#${language}" lang="${language}">${languageName}</a>`,
  );
  return `<!doctype html>
<html lang="es">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escaped(title)}</title>
<style>${STYLE}</style>
<header><nav>${links.join('')}</nav></header>
<main>${policies.map(([language, policy]) => articleOf(language, policy, publisher)).join('')}</main>
</html>`;
}

export function addPolicyRoute(app, { feed }) {
  app.get(POLICY_PATH, (request, reply) => {
    const page = Buffer.from(pageOf(feed.currentEdition().publisher()));
    send(reply, answerOf(page, 'text/html; charset=utf-8'), Object.entries(HEADERS).flat());
  });
}
