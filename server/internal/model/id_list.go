// Package model declares the GORM models, one struct per table.
package model

import (
	"database/sql/driver"
	"fmt"
	"strings"

	"github.com/google/uuid"
)

// IDList maps a uuid[] column. As a query argument it binds as one array
// parameter (`id = ANY(?)`), where GORM would expand a plain slice.
type IDList []uuid.UUID

// Value encodes the list as a PostgreSQL array literal.
func (list IDList) Value() (driver.Value, error) {
	return "{" + strings.Join(uuid.UUIDs(list).Strings(), ",") + "}", nil
}

// Scan decodes a PostgreSQL array literal. NULL gives an empty list.
func (list *IDList) Scan(source any) error {
	*list = IDList{}
	if source == nil {
		return nil
	}
	literal, ok := source.(string)
	if !ok {
		return fmt.Errorf("scan IDList: source has type %T, expected string", source)
	}
	for element := range strings.FieldsFuncSeq(literal, func(r rune) bool { return r == '{' || r == ',' || r == '}' }) {
		id, err := uuid.Parse(element)
		if err != nil {
			return fmt.Errorf("scan IDList: %w", err)
		}
		*list = append(*list, id)
	}
	return nil
}

// GormDataType keeps GORM from treating the slice as an association.
func (IDList) GormDataType() string { return "uuid[]" }
