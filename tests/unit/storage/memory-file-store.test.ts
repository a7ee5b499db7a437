import { createMemoryFileStore } from '../../support/memory-storage';
import { testFileStoreContract } from './file-store-contract';

// The other tests rely on this store behaving like the real adapters.
testFileStoreContract(async () => {
  const files = createMemoryFileStore();
  return async () => files;
});
