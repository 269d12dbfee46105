// Package guards tests every operation of the OpenAPI description for access
// control, input handling and leaks, so that a new route is covered without a new test.
package guards
