package textextract

import (
	"context"
	"errors"
	"fmt"
	"io"
	"runtime"
	"sync"

	"github.com/klippa-app/go-pdfium"
	pdfiumerrors "github.com/klippa-app/go-pdfium/errors"
	"github.com/klippa-app/go-pdfium/requests"
	"github.com/klippa-app/go-pdfium/webassembly"
	"github.com/tetratelabs/wazero"
	"github.com/tetratelabs/wazero/api"
	"github.com/tetratelabs/wazero/experimental"
)

const (
	// maxConcurrentPDFs is the number of PDF files that one process reads at a time.
	maxConcurrentPDFs = 2

	maxPageCount = 2000
	// A WebAssembly memory page is 64 KiB, so each instance may use 512 MiB.
	maxMemoryPages = 8192
)

// getPDFiumPool compiles PDFium on first use, which takes seconds and memory that
// a server without PDF uploads never needs.
var getPDFiumPool = sync.OnceValues(func() (pdfium.Pool, error) {
	return webassembly.Init(webassembly.Config{
		Context:  experimental.WithCompilationWorkers(context.Background(), runtime.GOMAXPROCS(0)),
		MaxTotal: maxConcurrentPDFs,
		// The default configuration mounts the host's root directory.
		FSConfig: wazero.NewFSConfig(),
		RuntimeConfig: wazero.NewRuntimeConfig().
			WithCoreFeatures(api.CoreFeaturesV2 | experimental.CoreFeaturesExceptionHandling).
			WithMemoryLimitPages(maxMemoryPages).
			WithCloseOnContextDone(true),
		Stdout: io.Discard,
		Stderr: io.Discard,
	})
})

func readPDF(ctx context.Context, content []byte) ([]Block, error) {
	pool, err := getPDFiumPool()
	if err != nil {
		return nil, fmt.Errorf("start PDFium: %w", err)
	}
	instance, err := pool.GetInstanceWithContext(ctx)
	if err != nil {
		return nil, fmt.Errorf("get PDFium instance: %w", err)
	}
	// Closing or killing the instance frees every document and page that it opened.
	cancelKill := context.AfterFunc(ctx, func() { _ = instance.Kill() })
	defer func() {
		if cancelKill() {
			_ = instance.Close()
		}
	}()

	pages, err := readPDFPages(instance, content)
	if err != nil {
		return nil, err
	}
	return buildPDFBlocks(pages), nil
}

func readPDFPages(instance pdfium.Pdfium, content []byte) ([][]pdfLine, error) {
	opened, err := instance.OpenDocument(&requests.OpenDocument{File: &content})
	if errors.Is(err, pdfiumerrors.ErrPassword) || errors.Is(err, pdfiumerrors.ErrSecurity) {
		return nil, newError(ReasonPasswordProtected, "PDF needs a password; save a copy without it")
	}
	if err != nil {
		return nil, newError(ReasonDamaged, "open PDF: %v", err)
	}
	counted, err := instance.FPDF_GetPageCount(&requests.FPDF_GetPageCount{Document: opened.Document})
	if err != nil {
		return nil, newError(ReasonDamaged, "count PDF pages: %v", err)
	}
	if counted.PageCount > maxPageCount {
		return nil, newError(ReasonTooLarge, "PDF has %d pages, limit is %d", counted.PageCount, maxPageCount)
	}

	pages := make([][]pdfLine, counted.PageCount)
	lineCount := 0
	for index := range pages {
		page := requests.PageByIndex{Document: opened.Document, Index: index}
		if pages[index], err = readPDFLines(instance, page); err != nil {
			return nil, newError(ReasonDamaged, "read PDF page %d: %v", index+1, err)
		}
		if lineCount += len(pages[index]); lineCount > maxBlockCount {
			return nil, newError(ReasonTooLarge, "PDF has more than %d lines", maxBlockCount)
		}
	}
	return pages, nil
}
