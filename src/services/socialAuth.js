export const socialAuth = {};
