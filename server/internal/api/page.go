package api

import "truebite.app/server/internal/content"

// PageQuery holds the query parameters of a list that is paged by offset.
type PageQuery struct {
	Offset int `query:"offset" minimum:"0" maximum:"1000000"`
	Limit  int `query:"limit" minimum:"1" maximum:"100" default:"50"`
}

// PageInfo locates a page within its list.
type PageInfo struct {
	TotalCount int `json:"totalCount"`
	NextOffset int `json:"nextOffset,omitempty" doc:"Absent on the last page."`
}

func toPageInfo[Item any](query PageQuery, page content.Page[Item]) PageInfo {
	info := PageInfo{TotalCount: page.TotalCount}
	if nextOffset := query.Offset + query.Limit; nextOffset < page.TotalCount {
		info.NextOffset = nextOffset
	}
	return info
}
