import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import Radio from 'lucide-react-native/icons/radio';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Video from 'lucide-react-native/icons/video';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';

import { PolicyPage, type PolicySection } from '../components/PolicyPage';

const SECTIONS: PolicySection[] = [
  {
    icon: Eye,
    title: 'What other players see',
    paragraphs: [
      'Anyone signed in can see your profile, gear, posts, comments, live chat, followers and who you follow, unless one of you blocks the other.',
      'A creator sees that you liked their post, and a host sees that you’re watching.',
    ],
  },
  {
    icon: Lock,
    title: 'What they don’t see',
    paragraphs: [
      'We store your e-mail address, and either a one-way hash of your password or your Google account’s id, to sign you in.',
      'Your saves, blocks, notifications and settings are private too. A report goes to our moderators with your handle and a copy of the reported text.',
    ],
  },
  {
    icon: Video,
    title: 'Your videos',
    paragraphs: [
      'A video stays on your phone until you tap Publish, Suggest chords or Sync tab. Then the whole file goes to our server.',
      'The published copy has no location data and none of what you trimmed away. We delete the original once it’s published, or after a day without use.',
    ],
  },
  {
    icon: Radio,
    title: 'Live jams',
    paragraphs: [
      'Picture and sound pass through our server and aren’t recorded. We keep the title, the times, the chat and who joined for 30 days.',
    ],
  },
  {
    icon: Smartphone,
    title: 'On this phone',
    paragraphs: [
      'Your draft, waiting uploads, player preferences and recently viewed posts are kept here so they work offline. Signing out removes them.',
    ],
  },
  {
    icon: Wrench,
    title: 'Keeping Riffcue running',
    paragraphs: [
      'To stop password guessing, we count sign-in attempts under a scrambled form of your e-mail and network address for about a day.',
      'The app may send crash reports and a count of crash-free sessions to Sentry. They hold your account’s id, the app version and details of your phone, but no e-mail address, password or video.',
    ],
  },
  {
    icon: Trash2,
    title: 'Deleting your data',
    paragraphs: [
      'Deleting a post removes its video, likes and comments. Delete account, in Settings, removes every record and file of yours from our server.',
      'We delete notifications after 90 days, and a report a year after it’s closed.',
    ],
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <PolicyPage
      title="Privacy"
      introduction="Riffcue stores what it needs to work. It has no adverts and doesn’t track you across other apps."
      sections={SECTIONS}
    />
  );
}
