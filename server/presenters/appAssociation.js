import { APP_LINK_PREFIX } from "@goodturn/rules/links";

// The files by which iOS and Android learn that the app may use this domain's passkeys and open its links.

export function appleAssociation({ IOS_APP_ID }) {
    const apps = IOS_APP_ID ? [IOS_APP_ID] : [];
    const components = [{ "/": APP_LINK_PREFIX }, { "/": `${APP_LINK_PREFIX}/*` }];
    return { applinks: { details: [{ appIDs: apps, components }] }, webcredentials: { apps } };
}

export function androidAssociation({ ANDROID_PACKAGE, ANDROID_CERT_SHA256 }) {
    const statement = {
        relation: [
            "delegate_permission/common.handle_all_urls",
            "delegate_permission/common.get_login_creds",
        ],
        target: {
            namespace: "android_app",
            package_name: ANDROID_PACKAGE,
            sha256_cert_fingerprints: ANDROID_CERT_SHA256,
        },
    };
    return ANDROID_CERT_SHA256 ? [statement] : [];
}
