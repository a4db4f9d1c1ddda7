import { APP_ID, type InviteSettings } from './invite-settings';

/** The content of /.well-known/apple-app-site-association. A link without a card stays in Safari. */
export function createAppleAssociation({ appleTeamId }: InviteSettings) {
  return {
    applinks: {
      details: [
        { appIDs: [`${appleTeamId}.${APP_ID}`], components: [{ '/': '/', '#': 'card=*' }] },
      ],
    },
  };
}

/** The content of /.well-known/assetlinks.json. */
export function createAndroidAssetLinks({ androidFingerprints }: InviteSettings) {
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: APP_ID,
        sha256_cert_fingerprints: androidFingerprints,
      },
    },
  ];
}
