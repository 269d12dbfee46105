// Command extract prints the text that the server reads from a PDF, DOCX or TXT file.
package main

import (
	"bufio"
	"context"
	"errors"
	"flag"
	"fmt"
	"os"

	"truebite.app/server/internal/textextract"
)

func main() {
	printsChunks := flag.Bool("chunks", false, "print the chunks with their headings and pages")
	flag.Parse()
	if err := printText(flag.Args(), *printsChunks); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func printText(arguments []string, printsChunks bool) error {
	if len(arguments) != 1 {
		return errors.New("usage: extract [-chunks] FILE")
	}
	content, err := os.ReadFile(arguments[0])
	if err != nil {
		return err
	}
	blocks, err := textextract.Extract(context.Background(), content)
	if err != nil {
		return err
	}

	// Flush returns the first write error.
	output := bufio.NewWriter(os.Stdout)
	if printsChunks {
		for _, chunk := range textextract.SplitChunks(blocks) {
			_, _ = fmt.Fprintf(output, "[page %d] %s\n%s\n\n", chunk.Page, chunk.Heading, chunk.Text)
		}
	} else {
		for _, block := range blocks {
			_, _ = fmt.Fprintln(output, block.Text)
		}
	}
	return output.Flush()
}
