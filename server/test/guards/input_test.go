package guards

import (
	"bytes"
	"math"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"truebite.app/server/test/apitest"
)

// checkSlots sends value in each slot of the given kind, and passes each response's status to check.
func checkSlots(t *testing.T, kind slotKind, value any, check func(status int) bool) {
	t.Parallel()
	server := apitest.Start(t)
	target := createRestaurant(t, server, "Zanzibar")
	for _, op := range loadOperations(t) {
		for _, slot := range listSlots(op, target) {
			if slot.kind == kind {
				response := send(target.Admin.Client, op, target, map[string]any{slot.location: value})
				assert.True(t, check(response.Status), "%s %s gave %d: %s", op.ID, slot.location, response.Status, response.Body)
			}
		}
	}
}

func isClientError(status int) bool {
	return status >= http.StatusBadRequest && isNotServerError(status)
}

func isNotServerError(status int) bool { return status < http.StatusInternalServerError }

func TestMalformedIDIsAClientError(t *testing.T) {
	checkSlots(t, slotID, "1' OR '🍋", isClientError)
}

func TestNULByteIsAClientError(t *testing.T) {
	checkSlots(t, slotText, "sample\x00text", isClientError)
}

func TestEmojiAndSQLSyntaxCauseNoServerError(t *testing.T) {
	checkSlots(t, slotText, `🍋👩‍🍳 '; %_\ &|!`, isNotServerError)
}

func TestHugeNumberCausesNoServerError(t *testing.T) {
	checkSlots(t, slotNumber, int64(math.MaxInt64/2), isNotServerError)
}

func TestMalformedOrOversizedBodyIsAClientError(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	target := createRestaurant(t, server, "Zanzibar")
	bodies := [][]byte{nil, []byte(`{"name":`), []byte("null"), []byte("[]"), bytes.Repeat([]byte("["), 100_000), bytes.Repeat([]byte(" "), 257<<10)}

	for _, op := range loadOperations(t) {
		for contentType := range op.RequestBody.Content {
			for index, body := range bodies {
				builder := request{operation: op, restaurant: target}
				status := target.Admin.SendRaw(op.method, builder.buildPath(), contentType, body).Status
				assert.True(t, isClientError(status), "%s gave %d for body %d", op.ID, status, index)
			}
		}
	}
}
