packages:
  - apps/*
  - packages/*
  - bench

engineStrict: true
savePrefix: ""

overrides:
  # Later releases need Node 22.
  sax: ^1.4.1

# Each ships its binary in a package; their install scripts only download or add git hooks.
ignoredBuiltDependencies:
  - "@firebase/util"
  - esbuild
  - lefthook
  - protobufjs
  - sharp
  - unrs-resolver
