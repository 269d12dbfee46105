package knowledge

import (
	"database/sql"
	"slices"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"truebite.app/server/internal/database"
	"truebite.app/server/internal/model"
)

// A team of 500 has up to a million question states, which is too many for one PostgreSQL process.
const staffPartitionCount = 4

// partitionMembers distributes the ids of members evenly over partitionCount lists.
func partitionMembers(members []Member, partitionCount int) []model.IDList {
	partitions := make([]model.IDList, partitionCount)
	for index, member := range members {
		partitions[index%partitionCount] = append(partitions[index%partitionCount], member.ID)
	}
	return partitions
}

// runAggregate runs query concurrently for each of partitions, which it binds
// to @members, and concatenates the rows. db must not be a transaction.
func runAggregate[Row any](db *gorm.DB, query string, partitions []model.IDList, namedArguments ...any) ([]Row, error) {
	rowsByPartition := make([][]Row, len(partitions))
	var group errgroup.Group
	for index, memberIDs := range partitions {
		arguments := append([]any{sql.Named("members", memberIDs)}, namedArguments...)
		group.Go(func() error {
			return database.RunWithLinearPlans(db, func(tx *gorm.DB) error {
				return tx.Raw(query, arguments...).Scan(&rowsByPartition[index]).Error
			})
		})
	}
	err := group.Wait()
	return slices.Concat(rowsByPartition...), err
}
