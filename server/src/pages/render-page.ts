import { type Html, html } from './html';
import { PAGE_STYLES } from './page-styles';

export function renderPage(title: string, content: Html): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Fairmile</title>
        <link rel="icon" href="data:," />
        <style>
          ${PAGE_STYLES}
        </style>
      </head>
      <body>
        <header>
          <svg width="40" height="40" viewBox="0 0 100 100" aria-hidden="true">
            <rect width="100" height="100" rx="26" fill="#2F4BDB" />
            <path
              d="M31 76V68c0-9 6-14 15-14h8c9 0 15-5 15-13"
              fill="none"
              stroke="#FFFFFF"
              stroke-width="11"
              stroke-linecap="round"
            />
            <circle cx="69" cy="24" r="7.5" fill="#63E2B5" />
          </svg>
          Fairmile
        </header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
        <footer>
          <a href="/privacy">Privacy notice</a>
          <a href="/delete-account">Delete your account</a>
        </footer>
      </body>
    </html>`.markup;
}
