export { createTestPeer, type TestPeer } from './test-peer';
export { startTestRelay, type TestRelay } from './test-relay';
