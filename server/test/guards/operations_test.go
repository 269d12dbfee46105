package guards

import (
	"cmp"
	"maps"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"go.yaml.in/yaml/v3"

	"truebite.app/server/internal/api"
)

type schema struct {
	Ref        string `yaml:"$ref"`
	Type       any
	Format     string
	Enum       []string
	Minimum    float64
	Items      *schema
	Properties map[string]*schema
}

type parameter struct {
	Name     string
	In       string
	Required bool
	Schema   *schema
}

type mediaTypes struct {
	Content map[string]struct{ Schema *schema }
}

type operation struct {
	ID          string `yaml:"operationId"`
	Access      string `yaml:"x-access"`
	RequiresPro bool   `yaml:"x-requires-pro"`
	Parameters  []parameter
	RequestBody mediaTypes `yaml:"requestBody"`
	Responses   map[string]mediaTypes

	method, path string
	schemas      map[string]*schema
}

func (o operation) isTeamScoped() bool { return strings.Contains(o.path, "{teamId}") }

func (o operation) resolveSchema(reference *schema) *schema {
	return cmp.Or(o.schemas[strings.TrimPrefix(reference.Ref, "#/components/schemas/")], reference)
}

// loadOperations returns every operation, sorted by id.
func loadOperations(t *testing.T) []operation {
	encoded, err := api.GenerateOpenAPI()
	require.NoError(t, err)
	var description struct {
		Paths      map[string]map[string]operation
		Components struct{ Schemas map[string]*schema }
	}
	require.NoError(t, yaml.Unmarshal(encoded, &description))

	operationsByID := map[string]operation{}
	for path, operationsByMethod := range description.Paths {
		for method, found := range operationsByMethod {
			found.method, found.path, found.schemas = strings.ToUpper(method), path, description.Components.Schemas
			operationsByID[found.ID] = found
		}
	}
	return slices.SortedFunc(maps.Values(operationsByID), func(a, b operation) int { return strings.Compare(a.ID, b.ID) })
}
