import { useState, type ReactElement } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';
import { WebView } from 'react-native-webview';
import { Banner } from '@/components';
import { t } from '@/i18n';
import { serverUrl } from '@/lib/server';

export interface MaterialPageProps {
  url: string;
  /** YouTube's player refuses to play unless it is told which site shows it. It learns nothing but the origin. */
  sendsReferrer: boolean;
  style: ViewStyle;
}

const STAYS_IN_PAGE = /^(?:https|about|blob):/i;

/**
 * iOS asks before a page gets the microphone. Android's web view hands the microphone and camera to any script
 * once the app may use them, and offers no hook to refuse. So there, no script runs until the person agrees.
 */
export function MaterialPage({ url, sendsReferrer, style }: MaterialPageProps): ReactElement {
  const [scriptsAllowed, setScriptsAllowed] = useState(Platform.OS !== 'android');
  const [failed, setFailed] = useState(false);
  if (failed) {
    const retry = { label: t('common.retry'), onPress: () => setFailed(false) };
    return (
      <Banner tone="danger" icon="alert-circle" message={t('learning.material.failed')} action={retry} />
    );
  }
  return (
    <>
      {!scriptsAllowed && (
        <Banner
          icon="mic-off"
          title={t('learning.material.paused')}
          message={t('learning.material.pausedWhy', { host: new URL(url).host })}
          action={{ label: t('learning.material.allow'), onPress: () => setScriptsAllowed(true) }}
        />
      )}
      <View style={style}>
        <WebView
          // A page that has loaded without its scripts must load again.
          key={String(scriptsAllowed)}
          accessibilityLabel={t('learning.material.label')}
          source={{ uri: url, headers: sendsReferrer ? { Referer: `${serverUrl}/` } : undefined }}
          javaScriptEnabled={scriptsAllowed}
          mediaCapturePermissionGrantType="prompt"
          // An address outside this list would not be refused, but opened in whichever app claims it.
          originWhitelist={['*']}
          onShouldStartLoadWithRequest={(request) => STAYS_IN_PAGE.test(request.url)}
          onError={() => setFailed(true)}
          incognito
          allowsInlineMediaPlayback
          allowsFullscreenVideo
          nestedScrollEnabled
          startInLoadingState
        />
      </View>
    </>
  );
}
