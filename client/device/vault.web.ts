// A browser has no safer place than its local storage.
export { shelf as vault } from './shelf';
