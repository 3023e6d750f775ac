pre-commit:
  jobs:
    - name: format and lint
      glob: "*.{ts,tsx,mjs,js,json}"
      run: npx biome check --write --no-errors-on-unmatched {staged_files}
      stage_fixed: true
