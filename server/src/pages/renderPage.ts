import Handlebars from 'handlebars';

interface PageForm {
  field?: {
    name: string;
    label: string;
    type: 'email' | 'password';
    autocomplete: string;
    value?: string;
    error?: string;
  };
  submitLabel: string;
  isDestructive?: boolean;
}

/** All values are plain text: the layout escapes them. */
export interface Page {
  title: string;
  paragraphs: string[];
  sections?: { heading: string; text: string }[];
  /** Posts to the page's own URL, which keeps its token. */
  form?: PageForm;
  /** The path that the "Open Lapwing" button opens in the app. */
  appLink?: { path: string };
}

export const renderPage = Handlebars.compile<Page>(`<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{title}} – Lapwing</title>
    <link rel="icon" href="/assets/icon.png">
    <link rel="stylesheet" href="/assets/page.css">
  </head>
  <body>
    <header><img src="/assets/icon.png" alt="" width="44" height="44">Lapwing</header>
    <main>
      <h1>{{title}}</h1>
      {{#each paragraphs}}<p>{{this}}</p>{{/each}}
      {{#each sections}}<h2>{{heading}}</h2><p>{{text}}</p>{{/each}}
      {{#with form}}
      <form method="post">
        {{#with field}}
        <label for="field">{{label}}</label>
        <input id="field" name="{{name}}" type="{{type}}" autocomplete="{{autocomplete}}" value="{{value}}" required{{#if error}} aria-invalid="true" aria-describedby="error"{{/if}}>
        {{#if error}}<p id="error" class="error" role="alert">{{error}}</p>{{/if}}
        {{/with}}
        <button class="button{{#if isDestructive}} destructive{{/if}}">{{submitLabel}}</button>
      </form>
      {{/with}}
      {{#with appLink}}<a class="button" href="lapwing://{{path}}">Open Lapwing</a>{{/with}}
    </main>
    <footer><a href="/privacy">Privacy notice</a><a href="/delete-account">Delete your account</a></footer>
  </body>
</html>`);
