import {
  RESET_CODE_LENGTH,
  RESET_CODE_LIFETIME_MINUTES,
  SESSION_IDLE_DAYS,
} from '@rules/account';
import { type Html, html } from './html';
import { renderPage } from './render-page';

interface DeletionFormState {
  email?: string;
  /** When `usesCode` is true, the form renders `CODE_FIELD` instead of `PASSWORD_FIELD`. */
  usesCode?: boolean;
  errorText?: string;
}

const PHONE_ERASURE_TEXT = `Signed-in phones stop recording and erase their copies the next time they connect. If a phone stays offline for ${SESSION_IDLE_DAYS} days or is no longer signed in as you, remove your trips in the app there.`;

const CONSEQUENCES = html`<section>
  <h2>What is deleted</h2>
  <ul>
    <li>Your account and settings</li>
    <li>Every trip, with its positions, score and feedback</li>
    <li>Your saved plans</li>
    <li>
      Your quote requests and quotes. Insurers that received a request are told
      to erase it.
    </li>
  </ul>
  <p>${PHONE_ERASURE_TEXT}</p>
</section>`;

const PASSWORD_FIELD = html`<label>
  Password
  <input
    name="password"
    type="password"
    autocomplete="current-password"
    required
  />
</label>`;

const CODE_FIELD = html`<label>
  ${RESET_CODE_LENGTH}-digit code
  <input
    name="code"
    inputmode="numeric"
    autocomplete="one-time-code"
    required
  />
</label>`;

function renderForm({
  email = '',
  usesCode,
  errorText,
}: DeletionFormState): Html {
  const codeNote = html`<p>
    If this address has an account, we've emailed it a code that works for
    ${RESET_CODE_LIFETIME_MINUTES} minutes.
  </p>`;
  return html`<section>
    <h2>Confirm that it's you</h2>
    ${errorText ? html`<p class="error" role="alert">${errorText}</p>` : ''}
    ${usesCode && !errorText ? codeNote : ''}
    <form method="post" action="/delete-account">
      <label>
        Email
        <input
          name="email"
          type="email"
          autocomplete="username"
          value="${email}"
          required
        />
      </label>
      ${usesCode ? CODE_FIELD : PASSWORD_FIELD}
      <button>Delete my account</button>
      <button class="secondary" name="intent" value="sendCode" formnovalidate>
        ${usesCode ? 'Send a new code' : 'Forgot it? Email me a code'}
      </button>
    </form>
  </section>`;
}

export function renderDeletionForm(state: DeletionFormState = {}): string {
  return renderPage(
    'Delete your account',
    html`<p class="lead">
        This happens at once and can't be undone. To keep a copy, first export
        your data from the app's Settings.
      </p>
      ${renderForm(state)} ${CONSEQUENCES}`,
  );
}

export function renderDeletionConfirmation(): string {
  return renderPage(
    'Your account is deleted',
    html`<section class="success" role="status">
      Your trips, plans and quotes have been erased from our server.
      ${PHONE_ERASURE_TEXT}
    </section>`,
  );
}
