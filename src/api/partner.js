import { baseApi } from './baseApi';

/** @typedef {import('./schema').components['schemas']['LinkCodeResponse']} LinkCode */

const partnerApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** Resolves to a `LinkCode`. */
    createLinkCode: build.mutation({ query: () => ({ method: 'POST', url: '/partner/code' }) }),
    linkPartner: build.mutation({
      query: (code) => ({ method: 'POST', url: '/partner/link', data: { code } }),
    }),
    unlinkPartner: build.mutation({ query: () => ({ method: 'DELETE', url: '/partner/link' }) }),
  }),
});

export const { useCreateLinkCodeMutation, useLinkPartnerMutation, useUnlinkPartnerMutation } =
  partnerApi;
