import { z } from 'zod';
import type { Routes } from '../../http/types';

const tags = ['Accounts'];
const ANDROID_RELATIONS = ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'];

export const associationRoutes: Routes = async (app, { region }) => {
  const { iosAppIds, androidPackage, androidCertificates } = region.settings.phoneApps;

  app.get(
    '/.well-known/apple-app-site-association',
    {
      config: { access: 'public' },
      schema: {
        tags,
        summary: "The iOS apps that may use this site's passkeys",
        response: { 200: z.object({ webcredentials: z.object({ apps: z.array(z.string()) }) }) },
      },
    },
    async () => ({ webcredentials: { apps: iosAppIds } }),
  );

  app.get(
    '/.well-known/assetlinks.json',
    {
      config: { access: 'public' },
      schema: {
        tags,
        summary: "The Android app that may use this site's passkeys",
        response: { 200: z.array(z.looseObject({ relation: z.array(z.string()) })) },
      },
    },
    async () =>
      androidPackage
        ? [
            {
              relation: ANDROID_RELATIONS,
              target: {
                namespace: 'android_app',
                package_name: androidPackage,
                sha256_cert_fingerprints: androidCertificates,
              },
            },
          ]
        : [],
  );
};
