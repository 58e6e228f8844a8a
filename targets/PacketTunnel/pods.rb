# @bacons/apple-targets evaluates this file inside the extension's `target` block of the Podfile.
core_directory = '../modules/vpn-tunnel/ios/core'

# CocoaPods inspects a vendored framework during `pod install`, so the engine is built here.
build_script = Pod::Config.instance.installation_root.join(core_directory, 'build-engine.sh')
system('sh', build_script.to_s, exception: true)

pod 'TunnelCore', path: core_directory
