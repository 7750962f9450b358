import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { TokenStorage } from './types';

const TOKEN_KEY = 'curatorToken';

export const secureTokenStorage: TokenStorage = {
  read: () => getItemAsync(TOKEN_KEY),
  write: (token) => setItemAsync(TOKEN_KEY, token),
  clear: () => deleteItemAsync(TOKEN_KEY),
};
