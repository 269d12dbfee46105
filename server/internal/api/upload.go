package api

import (
	"fmt"
	"io"
	"net/url"

	"github.com/danielgtaylor/huma/v2"
)

// uploadForm is a multipart body with one file. Its declared type is ignored: services judge the content.
type uploadForm = huma.MultipartFormFiles[struct {
	File huma.FormFile `form:"file" required:"true"`
}]

func readUpload(form *uploadForm) (name string, fileContent []byte, err error) {
	upload := form.Data().File
	defer func() { _ = upload.Close() }()
	if fileContent, err = io.ReadAll(upload); err != nil {
		return "", nil, fmt.Errorf("read uploaded file: %w", err)
	}
	// React Native percent-encodes the file name. A name such as "50% off.pdf" was not encoded.
	if name, err = url.PathUnescape(upload.Filename); err != nil {
		name = upload.Filename
	}
	return name, fileContent, nil
}
