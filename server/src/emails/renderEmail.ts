import Handlebars from 'handlebars';
import type { RenderedEmail } from '../integrations/mailer.js';

/** All values are plain text: the layout escapes them. */
export interface Email {
  to: string;
  subject: string;
  heading: string;
  paragraphs: string[];
  action?: { label: string; url: string };
  footer: string;
}

const renderHtml = Handlebars.compile<Email>(`<!doctype html>
<html lang="en-GB">
  <body style="margin:0;padding:24px 16px;background:#EDF2F6;color:#10232B;font:16px/1.5 Helvetica,Arial,sans-serif">
    <div style="max-width:520px;margin:0 auto">
      <div style="padding:20px 24px;border-radius:16px 16px 0 0;background:#08494F;color:#FFFFFF;font-size:20px;font-weight:700">Lapwing</div>
      <div style="padding:24px;border-radius:0 0 16px 16px;background:#FFFFFF">
        <h1 style="margin:0 0 12px;font-size:22px;line-height:1.3">{{heading}}</h1>
        {{#each paragraphs}}<p style="margin:0 0 16px;white-space:pre-line">{{this}}</p>{{/each}}
        {{#with action}}<a href="{{url}}" style="display:inline-block;padding:14px 24px;border-radius:14px;background:#076B6E;color:#FFFFFF;font-weight:700;text-decoration:none">{{label}}</a>{{/with}}
      </div>
      <p style="margin:16px 24px;color:#4E636D;font-size:13px">{{footer}}</p>
    </div>
  </body>
</html>`);

function renderText({ heading, paragraphs, action, footer }: Email): string {
  const actionLines = action ? [`${action.label}: ${action.url}`] : [];
  return [heading, ...paragraphs, ...actionLines, footer].join('\n\n');
}

export function renderEmail(email: Email): RenderedEmail {
  return { to: email.to, subject: email.subject, html: renderHtml(email), text: renderText(email) };
}
