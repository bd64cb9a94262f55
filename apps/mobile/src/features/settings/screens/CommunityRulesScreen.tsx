import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Guitar from 'lucide-react-native/icons/guitar';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import type { ReactElement } from 'react';

import { PolicyPage, type PolicySection } from '../components/PolicyPage';

const SECTIONS: PolicySection[] = [
  {
    icon: HeartHandshake,
    title: 'Everyone started somewhere',
    paragraphs: [
      'Talk about the playing, never the person. No bullying, threats or hate, and no sharing of anyone’s private details.',
    ],
  },
  {
    icon: Guitar,
    title: 'Post your own playing',
    paragraphs: [
      'Name the song and its writer when you cover one. Don’t post someone else’s video, recording or tab without their permission.',
    ],
  },
  {
    icon: EyeOff,
    title: 'Keep it safe to watch',
    paragraphs: [
      'No nudity or sexual content. No violence, and nothing that encourages people to harm themselves or others.',
    ],
  },
  {
    icon: MegaphoneOff,
    title: 'No spam',
    paragraphs: [
      'Mentioning your gig or lessons is fine. Scams, repeated adverts, bought followers and posing as someone else are not.',
    ],
  },
  {
    icon: Flag,
    title: 'When a rule is broken',
    paragraphs: [
      'Report the post, comment, player or stream from its menu. They won’t know it was you. You can block them there too.',
      'We remove what breaks these rules, and may end a stream or suspend an account.',
    ],
  },
];

export function CommunityRulesScreen(): ReactElement {
  return (
    <PolicyPage
      title="Community rules"
      introduction="Beginners and pros share this room. These rules cover posts, comments, profiles and live jams."
      sections={SECTIONS}
    />
  );
}
