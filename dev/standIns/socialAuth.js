import { maybeCompleteAuthSession } from 'expo-web-browser';

// A browser runs the real flows in a popup. When this page loads there, it returns the result.
maybeCompleteAuthSession();

export { socialAuth } from '../../src/services/socialAuth';
