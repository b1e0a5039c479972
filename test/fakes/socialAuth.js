export const createFakeSocialAuth = () => ({});
