import Mustache from 'mustache';

const STYLES = `
  :root { color-scheme: dark; }
  * { box-sizing: border-box; }
  body { margin: 0 auto; max-width: 40rem; padding: 1.5rem 1rem 4rem; background: #0a0e19;
    color: #eeedf2; font: 1rem/1.6 system-ui, sans-serif; overflow-wrap: anywhere; }
  h1, h2, .wordmark { font-family: Georgia, serif; font-weight: 400; line-height: 1.25; }
  h2 { margin-top: 2rem; font-size: 1.25rem; }
  .wordmark { margin: 0; color: #ff8a5c; font-size: 2rem; }
  nav { display: flex; flex-wrap: wrap; column-gap: 1.25rem; }
  a { padding: 0.6rem 0; color: #a3a8ba; }
  a[aria-current] { color: #ff8a5c; }
  input, button { width: 100%; min-height: 54px; margin: 0.5rem 0; padding: 0 1rem;
    border-radius: 16px; font: inherit; }
  input { border: 1px solid #6b7389; background: #141a29; color: inherit; }
  button { border: 0; background: #ff8a5c; color: #0a0e19; font-weight: 600; cursor: pointer; }
  [role='alert'] { color: #ff7a85; }
`;

const PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{title}} · Glowworm</title>
<style>${STYLES}</style>
<header>
  <p class="wordmark">Glowworm</p>
  <nav>
    {{#links}}<a href="{{href}}"{{#isCurrent}} aria-current="page"{{/isCurrent}}>{{label}}</a>{{/links}}
  </nav>
</header>
<main>
  <h1>{{title}}</h1>
  {{#sections}}
    {{#heading}}<h2>{{heading}}</h2>{{/heading}}
    {{#paragraphs}}<p>{{.}}</p>{{/paragraphs}}
  {{/sections}}
  {{#form}}
    <form method="post">
      {{#challengeId}}<input type="hidden" name="challengeId" value="{{challengeId}}">{{/challengeId}}
      <label>{{label}}
        <input name="{{name}}" value="{{value}}" inputmode="{{inputMode}}"
          autocomplete="{{autocomplete}}" autocapitalize="none" required>
      </label>
      {{#error}}<p role="alert">{{error}}</p>{{/error}}
      <button>{{submitLabel}}</button>
    </form>
  {{/form}}
</main>
</html>`;

export function renderPage(view) {
  return Mustache.render(PAGE, view);
}
