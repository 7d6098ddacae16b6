/** The text of the measuring tips, the privacy statement and the terms of use. */
import type { Tone } from '@/theme/palettes';
import type { IconName } from './icons';
import { FREE_MEASUREMENT_LIMIT, FREE_MONTHLY_EXPORT_LIMIT } from './limits';
import type { ArticleId } from './routes';

export type ArticleSection = {
  icon: IconName;
  heading: string;
  text: string;
  links?: { label: string; url: string }[];
  /** Limits the section to one platform. */
  platform?: 'ios' | 'android';
};

type Article = {
  title: string;
  headline: string;
  summary: string;
  tone: Tone;
  sections: ArticleSection[];
};

const MEASURING_TIPS: Article = {
  title: 'Measuring tips',
  headline: 'Measure with confidence',
  summary: 'The camera measures best in good light, from close by, with a steady hand.',
  tone: 'accent',
  sections: [
    {
      icon: 'sunny-outline',
      heading: 'Light the room',
      text: 'Open the curtains or switch on the lights. Glass, mirrors and blank white walls give the camera little to follow, so keep some floor or furniture in view.',
    },
    {
      icon: 'swap-horizontal-outline',
      heading: 'Move before you measure',
      text: 'Sweep the phone slowly from side to side until “Move device slowly” disappears. That is how it learns distances.',
    },
    {
      icon: 'walk-outline',
      heading: 'Walk to each end',
      text: 'Stand about a step from each point and face it squarely. Aiming from across the room, or at a shallow angle, adds error.',
    },
    {
      icon: 'hand-left-outline',
      heading: 'Pause, then tap',
      text: 'Rest the reticle on the spot for a moment before you add the point. With Snap on, it jumps to an edge or corner within 2 cm.',
    },
    {
      icon: 'tool:plus-minus',
      heading: 'Read the ±',
      text: 'It estimates how far off a reading may be. If it is too large for the job, move closer and measure again. Before you cut or order anything, check with a real tape.',
    },
    {
      icon: 'tool:spirit-level',
      heading: 'Calibrate the level',
      text: 'A case or a camera bump tilts the phone. Calibrate the level once in Settings, and again if you change the case.',
    },
    {
      icon: 'tool:ruler',
      heading: 'Use Ruler for small things',
      text: 'For anything that fits on the screen, Ruler is more exact than the camera. Calibrate it once with a bank card.',
    },
  ],
};

const PRIVACY_STATEMENT: Article = {
  title: 'Privacy statement',
  headline: 'Your data stays with you',
  summary: 'Truespan collects no user data. It has no account, ads, analytics or crash reports.',
  tone: 'success',
  sections: [
    {
      icon: 'phone-portrait-outline',
      heading: 'Stored on this phone',
      text: 'Measurements, projects, screenshots and 3D models are kept on this phone. They leave it only when you share, export or back them up, and only to the place you choose.',
    },
    {
      icon: 'camera-outline',
      heading: 'Camera and motion',
      text: 'The camera picture and the motion sensors are read on the phone while a tool is open. Truespan keeps only the screenshots and scans that you choose to save.',
    },
    {
      icon: 'logo-google',
      heading: 'Google Play Services for AR',
      text: 'This application runs on Google Play Services for AR (ARCore), which is provided by Google and governed by the Google Privacy Policy. While a camera tool is open, ARCore sends Google its own usage and diagnostic data, including identifiers of your device and Google account. Truespan does not receive that data.',
      links: [
        {
          label: 'About Google Play Services for AR',
          url: 'https://play.google.com/store/apps/details?id=com.google.ar.core',
        },
        { label: 'Google Privacy Policy', url: 'https://policies.google.com/privacy' },
      ],
      platform: 'android',
    },
    {
      icon: 'images-outline',
      heading: 'Photo library',
      text: 'If you allow it, a copy of each saved screenshot is added to your photo library, where your own photo sync settings apply. Truespan never reads your photos.',
    },
    {
      icon: 'card-outline',
      heading: 'Purchases',
      text: 'Your app store handles payment under its own privacy policy. Truespan learns the status of your subscription, never your name or payment details.',
    },
    {
      icon: 'archive-outline',
      heading: 'Uninstalling deletes everything',
      text: 'Your data is left out of your phone’s cloud backup, so uninstalling Truespan deletes it for good. To keep a copy or move to a new phone, use Back up in Settings.',
    },
  ],
};

const TERMS_OF_USE: Article = {
  title: 'Terms of use',
  headline: 'The terms, in plain words',
  summary: 'By using Truespan you agree to these terms and to those of your app store.',
  tone: 'plan',
  sections: [
    {
      icon: 'tool:tape-measure',
      heading: 'Readings are estimates',
      text: 'Results depend on your phone, the light and the surface. Truespan is not a certified instrument. Check with a real tape or level before you cut, build or buy, and never rely on it for safety, medical or legal purposes.',
    },
    {
      icon: 'gift-outline',
      heading: 'Free use',
      text: `Without a subscription you can use the free tools, keep ${FREE_MEASUREMENT_LIMIT} measurements and export ${FREE_MONTHLY_EXPORT_LIMIT} files each month. Sharing images, backing up and restoring are always free.`,
    },
    {
      icon: 'star-outline',
      heading: 'Truespan PRO',
      text: 'The price, the period and any free trial are shown before you buy. Your store account is charged at purchase, or when the trial ends, and the subscription renews automatically until you cancel.',
    },
    {
      icon: 'close-circle-outline',
      heading: 'Cancelling and refunds',
      text: 'Cancel any time in your store account, at least 24 hours before the next renewal. PRO lasts to the end of the paid period, and everything you saved stays readable afterwards. Refunds are handled by the store.',
    },
    {
      icon: 'folder-outline',
      heading: 'Your work is yours',
      text: 'You own what you measure, scan and export. It is stored only on your phone, so we cannot recover it for you: make backups. Ask before you photograph other people or their homes.',
    },
    {
      icon: 'document-text-outline',
      heading: 'Licence and liability',
      text: 'You may use Truespan on devices that you own or control. It is provided as it is and, as far as the law allows, we are not liable for loss that comes from relying on a reading. Your rights as a consumer are not affected.',
    },
  ],
};

export const ARTICLES: Record<ArticleId, Article> = {
  tips: MEASURING_TIPS,
  privacy: PRIVACY_STATEMENT,
  terms: TERMS_OF_USE,
};
