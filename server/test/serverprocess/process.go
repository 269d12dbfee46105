// Package serverprocess builds the production binary and runs it on loopback.
package serverprocess

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"net"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"time"

	"truebite.app/server/dev/devenv"
)

const startTimeout = time.Minute

// Process is a running server.
type Process struct {
	URL        string
	MetricsURL string
	command    *exec.Cmd
}

// Build compiles cmd/truebite into directory and returns the binary's path.
func Build(ctx context.Context, directory string) (string, error) {
	binaryPath := filepath.Join(directory, "truebite")
	if output, err := exec.CommandContext(ctx, "go", "build", "-o", binaryPath, "truebite.app/server/cmd/truebite").CombinedOutput(); err != nil {
		return "", fmt.Errorf("build server: %w\n%s", err, output)
	}
	return binaryPath, nil
}

// ReserveAddress returns a loopback address that nothing listens on.
func ReserveAddress() (string, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return "", err
	}
	return listener.Addr().String(), listener.Close()
}

// Start runs the binary in its own directory, with settings over the development
// defaults, and waits until it is ready. It appends its log to server.log there.
func Start(ctx context.Context, binaryPath string, settings map[string]string) (*Process, error) {
	address, addressError := ReserveAddress()
	metricsAddress, metricsError := ReserveAddress()
	smtpAddress, smtpError := ReserveAddress()
	logFile, logError := os.OpenFile(filepath.Join(filepath.Dir(binaryPath), "server.log"), os.O_CREATE|os.O_APPEND|os.O_WRONLY, 0o600)
	if err := errors.Join(addressError, metricsError, smtpError, logError); err != nil {
		return nil, err
	}
	defer func() { _ = logFile.Close() }()

	environment := devenv.GetEnvironment()
	environment["HOST"], environment["PORT"], _ = net.SplitHostPort(address)
	environment["METRICS_ADDRESS"], environment["LOG_LEVEL"] = metricsAddress, "info"
	environment["SMTP_URL"], environment["TEXT_MODEL_URL"] = "smtp+insecure://"+smtpAddress, ""
	maps.Copy(environment, settings)

	command := exec.CommandContext(ctx, binaryPath, "serve")
	command.Dir, command.Stdout, command.Stderr = filepath.Dir(binaryPath), logFile, os.Stderr
	for name, value := range environment {
		command.Env = append(command.Env, name+"="+value)
	}
	if err := command.Start(); err != nil {
		return nil, err
	}
	process := &Process{URL: "http://" + address, MetricsURL: "http://" + metricsAddress + "/metrics", command: command}
	for deadline := time.Now().Add(startTimeout); !process.isReady(); time.Sleep(50 * time.Millisecond) {
		if time.Now().After(deadline) || ctx.Err() != nil {
			process.Kill()
			return nil, fmt.Errorf("server was not ready within %s", startTimeout)
		}
	}
	return process, nil
}

func (p *Process) isReady() bool {
	response, err := http.Get(p.URL + "/readyz")
	if err != nil {
		return false
	}
	_ = response.Body.Close()
	return response.StatusCode == http.StatusOK
}

// Kill ends the process without a graceful shutdown. It may be called more than once.
func (p *Process) Kill() {
	_ = p.command.Process.Kill()
	_ = p.command.Wait()
}

// Stop asks the process to shut down gracefully and returns its exit error.
func (p *Process) Stop() error {
	return errors.Join(p.command.Process.Signal(os.Interrupt), p.command.Wait())
}
