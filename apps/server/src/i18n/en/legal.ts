// A key that ends in `Html` is inserted into the page unescaped, so its placeholders must not receive users' text.
export const legal = {
  precedence: 'This page is in English and Kiswahili. If they differ, the English prevails.',
  contactUs: 'Contact us',

  privacyHtml: `<h2>What we keep</h2>
<ul>
<li>Your phone number, and your name if you give it.</li>
<li>Your listings, with their photos, pins and contacts. We remove the hidden location data from every photo.</li>
<li>Your bookings, the M-Pesa number and receipt of each payment, and the problems and listings that you report.</li>
<li>The viewing times that you ask for or answer, how each viewing went, and your answers about the home.</li>
<li>A scrambled form of each number that we text a link to, until about a week after the link expires.</li>
<li>Your saved homes and your private notes on them, search alerts, hidden listers and, for 180 days, your notifications.</li>
<li>Our verifiers' decisions about your listings, with a scrambled form of the contact numbers after a takedown or refund.</li>
<li>A scrambled form of your IP address, for about a day after you ask for a sign-in code or enter a wrong one.</li>
</ul>
<p>We collect no analytics and show no adverts. Everything travels encrypted between your phone and our server.</p>
<h2>If a lister names you as a contact</h2>
<p>We send you one SMS with a link to confirm or remove your number, and keep your answer with a scrambled form of the number.
If you remove it, it leaves all of that lister's listings, they cannot add it again, and we stop texting you about their homes.
The lister and our verifiers see your answer. A booking that was already paid keeps the number as evidence, which only our verifiers see.</p>
<h2>Your location</h2>
<p>When you sort by distance, your phone sends its position rounded to about 100 metres. We do not store it. Your workplace is rounded in the same way, and we store it only in a search alert that you create.</p>
<h2>Who sees what</h2>
<ul>
<li>A listing's contacts and exact pin are shown only to its lister, our verifiers and people who paid to reserve it.</li>
<li>When you reserve a home, its lister and contacts get your name, the booking number, the time it ends and your viewing time.
They also get your phone number, if the app told you so when you paid or chose a time. We tell them if you say that you took the home.</li>
<li>Your answers about a home are shown to everyone as counts, with the date of the latest one and without your name.</li>
<li>A listing shows when its lister joined and how many of their recent bookings were answered.</li>
<li>If you report a problem, the lister sees your name and the reason that you chose, but not your note. Only our verifiers see the lister's reply.</li>
<li>Our verifiers see names, numbers, payments and the history of a viewing in order to decide disputes and pay refunds.</li>
<li>Safaricom gets the number that pays. Our SMS provider gets the numbers we text, and the messages.</li>
<li>Our map provider sees your IP address and which part of the map you open.</li>
<li>Anyone with a shared link sees that home's listing, without its contacts or exact pin. A shared comparison has none of your notes and not your workplace.</li>
</ul>
<h2>Your choices</h2>
<p>In Account you can change your name, download your data and <a href="/legal/delete-account?lang=en">delete it</a>.</p>`,

  retentionHtml: `<h2>What stays after you delete your data</h2>
<ul>
<li>The amount, dates and M-Pesa receipt of each payment, and the times and result of its viewing, without your name or number, for our accounts.</li>
<li>The number that paid, until an unconfirmed payment or a refund is settled. If it was not your own number, it also stays for about an hour after the payment request.</li>
<li>The evidence in an open dispute, until it is decided and for 30 days at most.</li>
<li>For one year, a scrambled form of your number, linked to your last payment requests, the outcomes of your disputes and
our decisions about your listings. If the number registers again, its limits still apply and our verifiers see that history.</li>
<li>For one year, a scrambled form of the contact numbers on a listing of yours that was taken down or refunded, and of those who declined to be your contact.</li>
<li>A scrambled form of your number for as long as it is suspended.</li>
<li>Our backups, for less than 30 days. If we restore one, we erase your data again.</li>
</ul>
<p>If someone else named you as a contact on their listing, remove your number with the link in our SMS, or write to us and we will have it removed.</p>`,

  deletionHtml: `<ol>
<li>Open House Hunting and sign in with your number.</li>
<li>Open Account, tap Delete my data and confirm.</li>
</ol>
<p>You are signed out everywhere, your listings leave the app and your reservations end at once. Within an hour we erase
your profile, listings, contacts, photos, notifications, saved homes and alerts. This cannot be undone.</p>
<p>If you cannot use the app, write to us.</p>`,

  termsHtml: `<h2>What the fee buys</h2>
<p>The booking fee of {{fee}} reserves a home for you in the app for {{hours}} hours and shows you its
contacts, exact pin and directions. It is not rent or a deposit, and we are not a party to your tenancy.
Never send a deposit for a home you have not seen. Our <a href="/legal/refunds?lang=en">refund policy</a> says when you get the fee back.</p>
<h2>What Verified means</h2>
<p>A member of our team checked the listing's photos, rent, pin and contact details before it went live. We do not visit homes.</p>
<h2>If you list a home</h2>
<ul>
<li>List only vacant homes that you may let, with their own photos and their true costs.</li>
<li>Name only contacts who agreed to be listed.</li>
<li>Keep a reserved home for the person who booked it until the reservation ends.</li>
<li>Answer them, and show the home without asking for a viewing fee.</li>
</ul>
<p>We may reject or take down a listing, and suspend a lister, for breaking these terms.</p>`,

  refundsHtml: `<h2>If something is wrong with the home</h2>
<p>If it was already let, is not as listed or has wrong contacts, if nobody answers or comes to show it, or if you are asked for a viewing fee, open the booking and tap Report problem within
{{hours}} hours of paying. A verifier reads your report, may call you and the lister, and decides. You see the decision in the app.</p>
<h2>If nobody answers</h2>
<p>After 4 daytime hours (8 am to 6 pm) without an answer, we remind the contacts and tell you. If your calls get no answer either, report it.</p>
<h2>Refunds that you need not ask for</h2>
<p>We open a refund for you if you paid but the home could not be reserved, or if its listing is removed during your reservation.</p>
<h2>No refund</h2>
<p>We do not refund the fee because you change your mind, release the reservation or do not visit in time.</p>
<h2>How it is paid</h2>
<p>We send the full amount by M-Pesa to the number that paid. The booking then shows the refund's M-Pesa code.</p>`,
} as const;
