import Handlebars from 'handlebars';

export interface ReceivedEmail {
  to: string;
  subject: string;
  text: string;
  html: string;
  links: string[];
}

export const renderMailboxPage = Handlebars.compile<{ emails: ReceivedEmail[] }>(`<!doctype html>
<html lang="en-GB">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Lapwing mailbox</title>
  <style>
    body { max-width: 640px; margin: 0 auto; padding: 16px; background: #EDF2F6; color: #10232B; font: 16px/1.5 system-ui, sans-serif }
    article { margin: 12px 0; padding: 16px; border-radius: 16px; background: #FFFFFF; overflow-wrap: anywhere }
    h2 { margin: 0; font-size: 18px }
    a { color: #076B6E }
    summary { padding: 8px 0; cursor: pointer }
    iframe { width: 100%; height: 480px; border: 0 }
  </style>
  <h1>Mailbox</h1>
  <p>Emails sent since the server started, newest first. <a href="/">Refresh</a></p>
  {{#each emails}}
  <article>
    <h2>{{subject}}</h2>
    To {{to}}
    {{#each links}}<p><a href="{{this}}">{{this}}</a></p>{{/each}}
    <details {{#if @first}}open{{/if}}>
      <summary>Message</summary>
      <iframe title="{{subject}}" loading="lazy" sandbox="allow-top-navigation-by-user-activation" srcdoc="{{html}}<base target='_top'>"></iframe>
    </details>
  </article>
  {{else}}
  <article>No emails yet.</article>
  {{/each}}
</html>`);
