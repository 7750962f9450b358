import { onlineManager } from '@tanstack/react-query';
import { resetStorage } from '../mocks/asyncStorage';
import { resetLocation } from '../mocks/location';
import { resetConnection } from '../mocks/netInfo';
import { resetStores } from '../mocks/zustand';

beforeEach(() => {
  jest.useRealTimers();
  jest.clearAllMocks();
  resetStorage();
  resetStores();
  resetLocation();
  resetConnection();
  onlineManager.setOnline(true);
});
