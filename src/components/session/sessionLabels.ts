import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/theme';
import type { ConnError, ConnErrorCode } from '@/lib/errors';
import { ProfileError } from '@/lib/profiles/ProfileError';
import { isRefusedCredential } from '@/lib/ssh/connectionErrors';
import type { ConnectionState } from '@/stores/sessions/sessionStore';

export const CONNECTION_STATE_LABELS: Record<ConnectionState, { label: string; color: ColorName }> = {
  connecting: { label: 'Connecting', color: 'warning' },
  verifyingHost: { label: 'Verifying host', color: 'warning' },
  authenticating: { label: 'Authenticating', color: 'warning' },
  connected: { label: 'Connected', color: 'success' },
  disconnected: { label: 'Disconnected', color: 'textTertiary' },
  failed: { label: 'Failed', color: 'danger' },
};

interface ErrorPresentation {
  icon: IconName;
  advice: string;
}

const ERROR_PRESENTATIONS: Record<ConnErrorCode, ErrorPresentation> = {
  DNS: { icon: 'globe', advice: 'Check the spelling of the host. An internal name may need your VPN.' },
  REFUSED: { icon: 'blocked', advice: 'The host answered, but nothing accepts connections on this port.' },
  TIMEOUT: {
    icon: 'clock',
    advice: 'The host may be down or behind a firewall. On a home network, allow Local Network access.',
  },
  HOSTKEY_MISMATCH: {
    icon: 'shieldAlert',
    advice: 'No password or key was sent. Confirm the new fingerprint with whoever runs the server.',
  },
  AUTH_FAILED: { icon: 'lock', advice: 'Check the username and password, or sign in another way.' },
  PERMISSION: { icon: 'lock', advice: 'This account is not allowed to do that on the server.' },
  NO_SPACE: { icon: 'disk', advice: 'Free some disk space, then try again.' },
  NETWORK_LOST: { icon: 'offline', advice: 'Check your Wi-Fi, mobile data or VPN, then try again.' },
  PROTOCOL: { icon: 'warning', advice: 'Check that the port is an SSH server. The details have its reply.' },
};

/** Returns the icon of `error` and what the user can do about it. */
export function getErrorPresentation(error: ConnError): ErrorPresentation {
  const { code } = error;
  if (error instanceof ProfileError) return { ...ERROR_PRESENTATIONS[code], advice: error.advice };
  if (isRefusedCredential(error, 'publickey')) {
    return {
      icon: 'keyRejected',
      advice: 'Add your key to the server’s authorized_keys, or sign in another way.',
    };
  }
  return ERROR_PRESENTATIONS[code];
}
