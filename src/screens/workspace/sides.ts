import type { IconName } from '@/constants/icons';
import type { Side } from '@/stores/workspace/paneStore';

interface SidePresentation {
  label: string;
  icon: IconName;
  /** The transfer that starts on this side. */
  transferLabel: string;
  transferIcon: IconName;
  /** What the floating bar says about this side while the other is shown. */
  destinationLabel: string;
}

/** A side's colour is the theme colour of the same name. */
export const SIDES: Record<Side, SidePresentation> = {
  local: {
    label: 'Local',
    icon: 'device',
    transferLabel: 'Upload',
    transferIcon: 'upload',
    destinationLabel: 'Downloads go here',
  },
  remote: {
    label: 'Remote',
    icon: 'server',
    transferLabel: 'Download',
    transferIcon: 'download',
    destinationLabel: 'Uploads go here',
  },
};
