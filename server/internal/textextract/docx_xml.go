package textextract

import (
	"archive/zip"
	"bytes"
	"encoding/xml"
	"errors"
	"io"
	"slices"
	"strings"
)

const (
	// maxUnpackedBytes limits the whole archive, maxXMLBytes the parts that are parsed.
	maxUnpackedBytes = 256 << 20
	maxXMLBytes      = 32 << 20
	maxElementCount  = 1_000_000
	maxElementDepth  = 200
)

// element is an XML element reduced to what the DOCX reader uses. Names are local,
// because transitional and strict OOXML differ only in their namespaces.
type element struct {
	name string
	// value is the val attribute, or the styleId of a style.
	value    string
	text     string
	children []*element
}

// find returns the descendant at path, or nil. The receiver may be nil.
func (e *element) find(path ...string) *element {
	for _, name := range path {
		e = e.findChild(name)
	}
	return e
}

func (e *element) findChild(name string) *element {
	if e == nil {
		return nil
	}
	for _, child := range e.children {
		if child.name == name {
			return child
		}
	}
	return nil
}

// findAll returns the outermost descendants that have one of names, in document order.
// It skips deleted content and the second copy that Word stores of each text box.
func (e *element) findAll(names ...string) []*element {
	var matches []*element
	for _, child := range e.children {
		if slices.Contains(names, child.name) {
			matches = append(matches, child)
		} else if child.name != "del" && child.name != "moveFrom" && child.name != "Fallback" {
			matches = append(matches, child.findAll(names...)...)
		}
	}
	return matches
}

func (e *element) getValue() string {
	if e == nil {
		return ""
	}
	return e.value
}

// isEnabled reads an OOXML on/off property, which is on when present without a value.
func (e *element) isEnabled() bool {
	return e != nil && e.value != "0" && e.value != "false" && e.value != "off"
}

// docxArchive parses the XML parts of a DOCX file within limits shared by all of them.
type docxArchive struct {
	files        []*zip.File
	xmlByteCount uint64
	elementCount int
}

// openDOCX checks the declared sizes. They can be trusted: archive/zip fails a read that exceeds them.
func openDOCX(content []byte) (*docxArchive, error) {
	reader, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return nil, newError(ReasonDamaged, "open DOCX archive: %v", err)
	}
	remainingBytes := uint64(maxUnpackedBytes)
	for _, file := range reader.File {
		if file.UncompressedSize64 > remainingBytes {
			return nil, newError(ReasonTooLarge, "DOCX unpacks to more than %d bytes", maxUnpackedBytes)
		}
		remainingBytes -= file.UncompressedSize64
	}
	return &docxArchive{files: reader.File}, nil
}

// parseParts returns one element whose children are the XML parts with names that start with prefix.
func (a *docxArchive) parseParts(prefix string) (*element, error) {
	root := &element{}
	for _, file := range a.files {
		if !strings.HasPrefix(file.Name, prefix) || !strings.HasSuffix(file.Name, ".xml") {
			continue
		}
		if a.xmlByteCount += file.UncompressedSize64; a.xmlByteCount > maxXMLBytes {
			return nil, newError(ReasonTooLarge, "DOCX holds more than %d bytes of XML", maxXMLBytes)
		}
		if err := a.parsePart(file, root); err != nil {
			return nil, err
		}
	}
	return root, nil
}

func (a *docxArchive) parsePart(file *zip.File, root *element) error {
	reader, err := file.Open()
	if err != nil {
		return newError(ReasonDamaged, "open part %s: %v", file.Name, err)
	}
	defer func() { _ = reader.Close() }()

	decoder := xml.NewDecoder(reader)
	stack := []*element{root}
	var text []byte
	for {
		token, err := decoder.Token()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return newError(ReasonDamaged, "parse part %s: %v", file.Name, err)
		}
		parent := stack[len(stack)-1]
		switch token := token.(type) {
		case xml.StartElement:
			if a.elementCount++; a.elementCount > maxElementCount || len(stack) > maxElementDepth {
				return newError(ReasonTooLarge, "part %s exceeds %d elements or a depth of %d", file.Name, maxElementCount, maxElementDepth)
			}
			child := newElement(token)
			parent.children = append(parent.children, child)
			stack, text = append(stack, child), text[:0]
		case xml.CharData:
			text = append(text, token...)
		case xml.EndElement:
			parent.text = string(text)
			stack, text = stack[:len(stack)-1], text[:0]
		}
	}
}

func newElement(start xml.StartElement) *element {
	created := &element{name: start.Name.Local}
	for _, attribute := range start.Attr {
		if attribute.Name.Local == "val" || attribute.Name.Local == "styleId" {
			created.value = attribute.Value
		}
	}
	return created
}
