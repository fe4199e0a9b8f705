import { SESSION_IDLE_DAYS } from '@rules/account';
import type { AppConfig } from '../config/app-config';
import { type Html, html } from './html';
import { renderPage } from './render-page';

const SUMMARY = html`<section class="summary">
  <h2>In short</h2>
  <ul>
    <li>Your drives are recorded so that you can see their crash history.</li>
    <li>
      Insurers get nothing unless you opt in, and never see where you drive.
    </li>
    <li>There are no ads and no analytics trackers.</li>
    <li>You can export or delete everything at any time.</li>
  </ul>
</section>`;

const STORED_DATA = html`<section>
  <h2>What we store, and why</h2>
  <dl>
    <dt>Your account</dt>
    <dd>
      Your email address, a one-way hash of your password, your settings (with
      Home and Work, if you set them) and when you signed in. To slow down
      password guessing, we keep one-way hashes of the network addresses that
      you recently used. We email you only the codes that you ask for.
    </dd>
    <dt>Your trips</dt>
    <dd>
      The positions, times, speeds and directions of each drive, with its name,
      score, feedback and the crash hotspots that it passed. They are kept on
      your phone and on our server, which restores them to a new phone and
      checks each score and whether the trip looks like a drive on real roads.
    </dd>
    <dt>Your saved plans</dt>
    <dd>
      The start, stops, destination, route and score of each plan that you save.
    </dd>
    <dt>Your quote requests, if you opt in</dt>
    <dd>
      What you entered, the quotes that came back, and when you gave or withdrew
      consent. While you're opted in, we also note which counted trips you mark
      as not a drive, and keep a monthly count of those that you delete.
    </dd>
  </dl>
</section>`;

const LOCATION_USE = html`<section>
  <h2>When your location is used</h2>
  <p>
    With automatic detection on, Fairmile uses your location in the background,
    even when the app is closed. While you're parked it only watches for your
    phone leaving the spot. GPS then runs to check whether you're driving, and
    until the drive ends. Motion activity and battery level stay on your phone.
  </p>
  <p>
    When you search for a place, drop a pin or plan a route, your search and the
    positions involved go to our server, which answers without storing them. If
    you leave a planned route, your position, heading, speed, remaining stops
    and destination go to it for a new route, and none of that is stored.
    Otherwise, guidance and hotspot warnings run on your phone. The two ends of
    each trip are sent in the same way, to name their areas and to look for a
    safer route. Our logs hold no positions, searches, dates of birth or
    passwords.
  </p>
</section>`;

const RECIPIENTS = html`<section>
  <h2>Who else receives data</h2>
  <dl>
    <dt>Insurers, only when you ask for quotes</dt>
    <dd>
      The insurers named on the consent screen receive a request number, your
      ZIP code or postcode, your date of birth, your vehicle's year, make and
      model, and four figures for the last 12 months: your average score, in
      which longer drives count for more, your number of counted trips, their
      total distance, and how many counted trips you deleted or marked as not a
      drive while opted in. They never receive your email address, your
      positions or when you drove. Our log keeps each request number, so that we
      can still have the request erased if we restore a backup.
    </dd>
    <dt>Your phone's map provider</dt>
    <dd>
      Apple on iPhone, or Google on Android, draws the map and so learns which
      area you're looking at.
    </dd>
    <dt>Our hosting and email providers</dt>
    <dd>They run the server and deliver your codes on our behalf.</dd>
  </dl>
</section>`;

const USER_CONTROLS = html`<section>
  <h2>How long we keep it, and your choices</h2>
  <p>
    We keep your data until you delete it. Copies in backups go when those
    backups expire.
  </p>
  <ul>
    <li>
      <strong>Stop recording</strong> by turning off automatic detection in
      Settings.
    </li>
    <li>
      <strong>Delete a trip or plan</strong> to erase it. Only its random id
      remains, so that your other phones delete it too.
    </li>
    <li>
      <strong>Withdraw consent</strong> to erase your requests, your quotes and
      the count of removed trips. Each insurer that received a request is told
      to erase it. The dates of your consent, and the insurers that it named,
      stay with your account.
    </li>
    <li><strong>Export your data</strong> from Settings, as one file.</li>
    <li>
      <strong>Delete your account</strong> in Settings or
      <a href="/delete-account">on this site</a>, to erase all of the above. For
      up to ${SESSION_IDLE_DAYS} days we keep one-way hashes of your sign-in
      tokens, without your name or email, so that your signed-in phones learn of
      the deletion and erase their copies. Our log keeps the account's random
      id, so that we can delete it again if we restore a backup.
    </li>
  </ul>
</section>`;

function renderContact({ OPERATOR_NAME, PRIVACY_CONTACT }: AppConfig): Html {
  const operator =
    OPERATOR_NAME ?? 'the publisher named in its app store listing';
  const contact =
    PRIVACY_CONTACT ?? 'the support address in the app store listing';
  return html`<section>
    <h2>Contact</h2>
    <p>
      Fairmile is run by ${operator}. For a question or a request about your
      data, write to ${contact}. You can also complain to your data protection
      authority.
    </p>
  </section>`;
}

export function renderPrivacyPage(config: AppConfig): string {
  return renderPage(
    'Privacy notice',
    html`<p class="lead">
        What Fairmile knows about you, who sees it, and how to erase it.
      </p>
      ${SUMMARY} ${STORED_DATA} ${LOCATION_USE} ${RECIPIENTS} ${USER_CONTROLS}
      ${renderContact(config)}`,
  );
}
