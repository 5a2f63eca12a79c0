// What tests and bench/ import as @paddlehatch/dev.
export * from './harness/apiCaller.js';
export * from './harness/bookings.js';
export * from './harness/databases.js';
export * from './harness/fleet.js';
export * from './harness/people.js';
export * from './harness/serverProcess.js';
export * from './harness/waiting.js';
export * from './harness/World.js';
export * from './jest/freshWorld.js';
export * from './jest/releasedWorld.js';
export * from './standIns/cameraPhoto.js';
export * from './standIns/hyperswitchPeer.js';
export * from './standIns/mailInbox.js';
export * from './standIns/mobileLink.js';
export * from './standIns/paymentGateway.js';
export * from './standIns/simulatedLocker.js';
