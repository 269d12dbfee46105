package content

import (
	"fmt"

	"gorm.io/gorm"
)

// PageRange selects Limit rows after skipping Offset.
type PageRange struct {
	Offset int
	Limit  int
}

// Page is part of a list. TotalCount is the length of the whole list.
type Page[Item any] struct {
	Items      []Item
	TotalCount int
}

// loadPage counts the rows of query and loads those in pageRange. selectItems adds the
// columns, joins and order that the count does not need.
func loadPage[Item any](query *gorm.DB, pageRange PageRange, selectItems func(*gorm.DB) *gorm.DB) (Page[Item], error) {
	query = query.Session(&gorm.Session{})
	var totalCount int64
	if err := query.Count(&totalCount).Error; err != nil {
		return Page[Item]{}, fmt.Errorf("count rows: %w", err)
	}
	page := Page[Item]{TotalCount: int(totalCount)}
	if err := selectItems(query).Offset(pageRange.Offset).Limit(pageRange.Limit).Scan(&page.Items).Error; err != nil {
		return Page[Item]{}, fmt.Errorf("load page at offset %d: %w", pageRange.Offset, err)
	}
	return page, nil
}
