import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Session } from '@/stores/sessions/sessionStore';

import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

interface SaveProfileBannerProps {
  session: Session;
  style?: StyleProp<ViewStyle>;
}

/** Offers "Save as profile" once a quick connection works. It renders nothing for any other session. */
export function SaveProfileBanner({ session, style }: SaveProfileBannerProps): ReactElement | null {
  const navigation = useNavigation();
  const [isHidden, setIsHidden] = useState(false);

  if (session.isSaved || session.state !== 'connected' || isHidden) return null;
  return (
    <Banner icon="quickConnect" color="accent" title="Not saved" style={style}>
      <Button
        label="Save as profile"
        size="small"
        onPress={() => navigation.navigate('ProfileEditor', { profileId: session.id })}
      />
      <IconButton
        icon="close"
        accessibilityLabel="Not now"
        variant="plain"
        size={28}
        onPress={() => setIsHidden(true)}
      />
    </Banner>
  );
}
