import { registerRootComponent } from 'expo';

import { createApp } from '@/app/create-app';

jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@/app/create-app', () => ({ createApp: jest.fn(() => 'App') }));
jest.mock('@/services/native', () => ({ createNativeServices: () => ({ apiUrl: 'native' }) }));

it('loads the dev entry without browser globals and passes the native services', () => {
  jest.requireActual('../../dev/app');
  expect(createApp).toHaveBeenCalledWith(expect.objectContaining({ apiUrl: 'native' }));
  expect(registerRootComponent).toHaveBeenCalledWith('App');
});
