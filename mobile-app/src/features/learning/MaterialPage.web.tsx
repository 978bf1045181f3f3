import type { ReactElement } from 'react';
import { View } from 'react-native';
import { t } from '@/i18n';
import type { MaterialPageProps } from './MaterialPage';

const SANDBOX = 'allow-scripts allow-forms allow-popups';
const FEATURES = "microphone 'none'; camera 'none'; geolocation 'none'; encrypted-media; fullscreen";
const fill = { flex: 1, border: 0 };

export function MaterialPage({ url, sendsReferrer, style }: MaterialPageProps): ReactElement {
  // Most pages need their own storage. For a page at the app's own origin, that storage holds the tokens.
  const isElsewhere = new URL(url).origin !== window.location.origin;
  return (
    <View style={style}>
      <iframe
        title={t('learning.material.label')}
        src={url}
        sandbox={isElsewhere ? `${SANDBOX} allow-same-origin` : SANDBOX}
        allow={FEATURES}
        referrerPolicy={sendsReferrer ? 'strict-origin' : 'no-referrer'}
        style={fill}
      />
    </View>
  );
}
