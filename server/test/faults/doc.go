// Package faults tests two replicas on one database while processes, connections
// and outside services fail. Its tests have the build tag faults: `npm run test:faults`.
package faults
