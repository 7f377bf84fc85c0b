// The only pages that are served without a key: the one that opens a link, and the refusals. They load no file.
const MESSAGES = {
  opening: ['Abriendo la mesa…', 'Opening the desk…'],
  away: [
    'La mesa no responde. Revisa tu conexión y recarga esta página.',
    'The desk is not answering. Check your connection, and reload this page.',
  ],
  wrongLink: [
    'Este enlace está incompleto o ya no vale. Pide uno nuevo al técnico.',
    'This link is incomplete, or no longer valid. Ask your technician for a new one.',
  ],
  noKey: [
    'Abre tu enlace de editor en este navegador, o la dirección que la mesa mostró al arrancar.',
    'Open your editor’s link in this browser, or the address that the desk printed when it started.',
  ],
  otherHost: ['La mesa no responde bajo este nombre.', 'The desk does not answer under this name.'],
  otherSite: ['La mesa solo responde a su propia página.', 'The desk answers its own page only.'],
};

export const PAGE_STYLE = `
  body { margin: 0; background: #eef1f6; color: #131a25; font: 1.125rem/1.4 system-ui, sans-serif }
  h1 { margin: 0; padding: 14px 16px; background: #1f56b5; color: #fff; font-size: 1.25rem }
  p { max-width: 34rem; margin: 20px 16px }
  [lang='en'] { font-size: 1rem; opacity: 0.8 }
  @media (prefers-color-scheme: dark) {
    body { background: #0e131b; color: #ebeef5 }
    h1 { background: #1e2839 }
  }`;

export const SIGN_IN_SCRIPT = `
  function show(id) {
    for (const message of document.querySelectorAll('section')) message.hidden = message.id !== id;
  }
  async function signIn() {
    show('opening');
    const { status } = await fetch(location.pathname, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      // A chat app may take the full stop after a link for a part of it.
      body: JSON.stringify({ key: location.hash.slice(1, 33) }),
    }).catch(() => ({}));
    if (status === 204) location.replace('/');
    else show(status < 500 ? 'wrongLink' : 'away');
  }
  addEventListener('hashchange', signIn);
  signIn();`;

function section(id, index) {
  const [spanish, english] = MESSAGES[id];
  return `<section id="${id}"${index > 0 ? ' hidden' : ''}><p>${spanish}</p><p lang="en">${english}</p></section>`;
}

/** Shows the first message. */
const page = (messages, script = '') => `<!doctype html>
<html lang="es">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Mesa de redacción</title>
<style>${PAGE_STYLE}</style>
<h1>Mesa de redacción</h1>
<main aria-live="polite">${messages.map(section).join('')}</main>
${script}`;

export const SIGN_IN_PAGE = page(['opening', 'wrongLink', 'away'], `<script>${SIGN_IN_SCRIPT}</script>`);

export const refusalPage = (reason) => page([reason]);
