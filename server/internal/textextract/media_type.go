package textextract

import (
	"bytes"

	"github.com/gabriel-vasile/mimetype"
)

// The media types that Extract reads.
const (
	MediaTypePDF  = "application/pdf"
	MediaTypeDOCX = "application/vnd.openxmlformats-officedocument.wordprocessingml.document"
	MediaTypeText = "text/plain"
)

// encryptedPackageName is the UTF-16 name of the OLE stream that holds a password-protected DOCX.
var encryptedPackageName = []byte("E\x00n\x00c\x00r\x00y\x00p\x00t\x00e\x00d\x00P\x00a\x00c\x00k\x00a\x00g\x00e\x00")

func init() {
	// By default only the first few kilobytes are read, and the signs of a DOCX or DOC file can lie later.
	mimetype.SetLimit(0)
}

// DetectMediaType returns MediaTypePDF, MediaTypeDOCX or MediaTypeText for content, or an *Error.
func DetectMediaType(content []byte) (string, error) {
	detected := mimetype.Detect(content)
	switch {
	case detected.Is(MediaTypePDF):
		return MediaTypePDF, nil
	case detected.Is(MediaTypeDOCX), detected.Is("application/zip") && bytes.Contains(content, []byte(mainPartPrefix)):
		return MediaTypeDOCX, nil
	case isSubtype(detected, "application/x-ole-storage") && bytes.Contains(content, encryptedPackageName):
		return "", newError(ReasonPasswordProtected, "file is an encrypted Office document; save a copy without the password")
	case detected.Is("application/msword"):
		return "", newError(ReasonLegacyWord, "file is a Word 97-2003 document; save it as DOCX or PDF")
	case isSubtype(detected, MediaTypeText) && !isSubtype(detected, "text/rtf", "text/html", "text/xml", "image/svg+xml"):
		return MediaTypeText, nil
	default:
		return "", newError(ReasonUnsupportedType, "media type %s is not PDF, DOCX or TXT", detected)
	}
}

// isSubtype reports whether detected or one of its ancestors is among mediaTypes.
func isSubtype(detected *mimetype.MIME, mediaTypes ...string) bool {
	for ; detected != nil; detected = detected.Parent() {
		if mimetype.EqualsAny(detected.String(), mediaTypes...) {
			return true
		}
	}
	return false
}
