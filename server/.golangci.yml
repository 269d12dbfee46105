version: "2"
run:
  build-tags: [faults]
linters:
  default: standard
  enable:
    - bodyclose
    - errorlint
    - gocritic
    - gosec
    - nilnil
    - nolintlint
    - revive
    - unconvert
    - usestdlibvars
  settings:
    gosec:
      # G115 flags every integer conversion and G117 every request field named password or token.
      excludes: [G115, G117]
  exclusions:
    rules:
      # Development commands and tests open the files they are given and use seeded random numbers.
      - path: (^dev/|^test/|_test\.go$)
        linters: [gosec]
formatters:
  enable:
    - gofmt
    - goimports
  settings:
    goimports:
      local-prefixes: [truebite.app/server]
issues:
  max-issues-per-linter: 0
  max-same-issues: 0
