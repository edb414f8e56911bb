import AsyncStorage from '@react-native-async-storage/async-storage';
import { createVault, type VaultEvent } from './vault';

const listeners = new Set<(event: VaultEvent) => void>();

export const onVaultEvent = (listener: (event: VaultEvent) => void): void => void listeners.add(listener);

export const vault = createVault(AsyncStorage, (event) => listeners.forEach((listener) => listener(event)));
