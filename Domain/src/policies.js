// The single source of the texts in the app and on the public pages.

export const COMMUNITY_RULES = [
  'Be kind. No hate, threats or harassment.',
  'Keep everyone anonymous. Never share who or where someone is.',
  'No spam, selling or sexual content, and nothing that puts a child at risk.',
  'You can say that you are struggling. Distress breaks no rule.',
];

function getCommunityPolicy(contactEmail) {
  return {
    slug: 'community',
    title: 'Community rules',
    sections: [
      { heading: 'The rules', paragraphs: COMMUNITY_RULES },
      {
        heading: 'If someone breaks them',
        paragraphs: [
          'Report the pulse or reply. Neither its author nor a moderator learns who reported it. Three reports hide it until a moderator has looked.',
          'You can also block a handle. Their words vanish for you, and they can no longer reply or react to your pulses.',
          `A moderator can remove what was written, and suspend a handle for 7 days or for good. If you think a decision was wrong, write to ${contactEmail}.`,
        ],
      },
    ],
  };
}

function getPrivacyPolicy(contactEmail) {
  return {
    slug: 'privacy',
    title: 'Privacy',
    sections: [
      {
        heading: 'What we never have',
        paragraphs: [
          'We never ask for your name. Your date of birth is checked on your phone and is never saved or sent.',
          'Your e-mail address is used to send you a code and is not stored. We keep a keyed hash of it, so that we know your account when you come back.',
          'Your position never leaves your phone. When you drop a feeling, the phone moves your approximate location by up to 500 m and sends only the 5 km tile that it lands in.',
          'There are no ads, and we add no analytics or trackers.',
        ],
      },
      {
        heading: 'What we hold',
        paragraphs: [
          'Your handle, time zone and settings, and your pulses, replies, reactions, notifications, reports and blocks, until you delete them or your account. Me, then "Everything we hold", shows it all.',
          'Feeling drops are erased after 24 hours. Roll Call check-ins and daily counts are erased after three days. To slow down abuse, a keyed hash of your IP address is kept for about an hour after you ask for a code.',
        ],
      },
      {
        heading: 'What others see',
        paragraphs: [
          'Members see your handle on your pulses and replies. Nobody sees who reacted, dropped a feeling, checked in, reported or blocked. A map tile shows only once three different members have dropped a feeling on it.',
        ],
      },
      {
        heading: 'What Google and our mail provider see',
        paragraphs: [
          'Glowworm runs on Google Firebase, so Google sees your IP address. Its request logs can hold that for 30 days. Its database keeps old versions of deleted data for an hour. Its sign-in service knows you only by a random id; it may keep IP logs for some weeks, and backups for up to 180 days.',
          'While the map is open, Google Maps sees the area that you are looking at, and collects device data, crash traces and an identifier. The list view never loads Google Maps.',
          'The provider that delivers our mail sees your address and the code, and may keep its own logs.',
        ],
      },
      {
        heading: 'Deleting',
        paragraphs: [
          '"Delete everything" erases your account and all that you made, at once, along with the replies to your pulses. We keep no backup and nothing that would recognise you. Roll Call totals name nobody, and stay as they ended.',
          `For questions about your data, write to ${contactEmail}.`,
        ],
      },
    ],
  };
}

function getChildSafetyPolicy(contactEmail) {
  return {
    slug: 'child-safety',
    title: 'Child safety',
    sections: [
      {
        heading: 'Adults only',
        paragraphs: [
          'Glowworm is for people aged 18 and over. It has no pictures, no profiles and no private messages.',
          'Child sexual abuse and exploitation are forbidden in every form, including grooming, sexual writing about children and links to abuse material.',
        ],
      },
      {
        heading: 'If you see it',
        paragraphs: [
          `Report it in the app, and write to ${contactEmail}. We remove such content, suspend the handle for good and report it to the authorities as the law requires.`,
          'If a child is in danger now, call your local emergency number.',
        ],
      },
    ],
  };
}

function getContactPolicy(contactEmail) {
  return {
    slug: 'contact',
    title: 'Contact',
    sections: [
      {
        heading: 'Write to us',
        paragraphs: [
          `The people who run Glowworm read ${contactEmail}.`,
          'A mail shows us your address. Mention your handle only if you are content for us to connect the two.',
          'Nobody watches the app or this address live. In an emergency, call your local emergency number.',
        ],
      },
    ],
  };
}

export function getPolicies(contactEmail) {
  return [getCommunityPolicy, getPrivacyPolicy, getChildSafetyPolicy, getContactPolicy].map(
    (getPolicy) => getPolicy(contactEmail),
  );
}
