// A browser has no safer place than its local storage.
export { cacheStorage as secureStorage } from './cacheStorage';
