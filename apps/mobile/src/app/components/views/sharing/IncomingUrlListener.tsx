import { StackActions, useNavigation } from '@react-navigation/native';
import { parseQrPayload } from '@wellmet/core';
import { useEffect } from 'react';
import { useIncomingUrl } from '../../../providers/IncomingUrlProvider';
import { useToast } from '../../../providers/ToastProvider';
import type { SharingParams } from './route-params';

const FAILURE_MESSAGES = {
  damaged: 'That link is damaged. Ask them to send the whole link again.',
  newerVersion: 'Update Wellmet to open that link.',
};

/** Opens the card in an invite link. Other URLs, such as a sign-in redirect, are ignored. */
export function IncomingUrlListener() {
  const navigation = useNavigation();
  const showToast = useToast();
  const { url, clearUrl } = useIncomingUrl();

  useEffect(() => {
    if (url === null) return;
    clearUrl();
    const payload = parseQrPayload(url);
    if (payload.type === 'contact') {
      const params: SharingParams['ScannedContact'] = { payload, isFromLink: true };
      // A push keeps an open preview, and the note typed into it, beneath the new one.
      navigation.dispatch(StackActions.push('ScannedContact', params));
    } else if (payload.type === 'damaged' || payload.type === 'newerVersion') {
      showToast({ message: FAILURE_MESSAGES[payload.type], tone: 'error' });
    }
  }, [clearUrl, navigation, showToast, url]);

  return null;
}
