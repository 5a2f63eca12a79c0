// What iOS and Android fetch before they let this server's links open the app.

export function appleSiteAssociation({ iosAppId }) {
  const components = [
    { '/': '/l/*/label.pdf', exclude: true },
    { '/': '/l/*' },
    { '/': '/operator/*' },
  ];
  return { applinks: { details: [{ appIDs: [iosAppId], components }] } };
}

export function androidAssetLinks({ androidPackage, androidFingerprints }) {
  const target = {
    namespace: 'android_app',
    package_name: androidPackage,
    sha256_cert_fingerprints: androidFingerprints,
  };
  return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
}
