export type SharedResource = 'posts' | 'users';

const TITLE_BY_RESOURCE: Record<SharedResource, string> = {
  posts: 'Someone sent you a clip',
  users: 'Someone wants you to hear this player',
};
const DESCRIPTION =
  'Short videos from players like you, with chords and tab that follow the music.';

const STYLESHEET = `
  :root { color-scheme: dark; --background: #0a0a0a; --primary: #fcd34d; }
  body { margin: 0; min-height: 100dvh; display: grid; place-items: center; color: #fafafa;
    font: 16px/1.5 system-ui, sans-serif;
    background: radial-gradient(circle at 80% 0, #f59e0b55, transparent 55%) var(--background); }
  main { max-width: 342px; padding: 24px; }
  header { display: flex; align-items: center; gap: 8px; color: var(--primary); font-size: 20px; font-weight: 700; }
  h1 { margin: 16px 0 8px; font-size: 34px; line-height: 1.1; letter-spacing: -0.02em; }
  p { margin: 0 0 24px; color: #a3a3a3; }
  a { display: block; margin-bottom: 16px; padding: 14px; border-radius: 10px; background: var(--primary);
    color: var(--background); font-weight: 700; text-align: center; text-decoration: none; }
  a + p { font-size: 14px; text-align: center; }`;

/** Returns a page that links into the app. It shows no user content, because guests see none. */
export function renderSharePage(resource: SharedResource, id: string): string {
  const title = TITLE_BY_RESOURCE[resource];
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<meta property="og:site_name" content="Riffcue">
<meta property="og:title" content="${title}">
<meta property="og:description" content="${DESCRIPTION}">
<link rel="icon" href="data:,">
<title>${title} · Riffcue</title>
<style>${STYLESHEET}</style>
</head>
<body>
<main>
<header>
<svg width="24" height="24" stroke="currentColor" stroke-width="2" stroke-linecap="round" aria-hidden="true"><path d="M3 10v4M7.5 6v12M12 3v18M16.5 7v10M21 10v4"/></svg>
Riffcue
</header>
<h1>${title}</h1>
<p>${DESCRIPTION}</p>
<a href="riffcue://${resource}/${encodeURIComponent(id)}">Open in Riffcue</a>
<p>You need the Riffcue app on this phone.</p>
</main>
</body>
</html>`;
}
