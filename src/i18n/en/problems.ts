/** Text for what can go wrong. */
export const problems = {
  problem: {
    no_network: 'This phone has no network.',
    timeout: 'The service did not answer within 10 seconds.',
    server_error: 'The service had a problem. Try again in a moment.',
    unauthorized: 'Your sign-in has ended. Sign in again.',
    rate_limited: 'Too many requests. Wait a minute and try again.',
    not_found: 'This is no longer on your account.',
    sign_in_failed: 'Sign-in was cancelled or did not finish.',
    invalid_id_token: "The account provider's answer was not accepted. Try again.",
    provider_unreachable: 'The account provider cannot be reached. Try again in a moment.',
    already_bound:
      'This robot is bound to another account. Its owner must unbind it in their app, under Device; they need not be near it. If you cannot reach them, send the serial number to support from Settings.',
    device_limit:
      'Your account already has 10 robots, the most it can hold. Unbind one under Device, then try again.',
    unknown_serial:
      'The service does not know this serial number. Send it to support from Settings.',
    invalid_proof:
      'This setup took over ten minutes, or another phone began one. Retry to start it again.',
    battery_low: 'An update needs a battery of 30% or more. Let the robot charge first.',
    not_on_wifi: 'An update needs the robot on Wi-Fi and this phone online.',
    up_to_date: 'It already has the latest firmware.',
    permission_denied:
      'The app needs Bluetooth permission to find the robot and talk to it. It does not use it to locate you.',
    permission_blocked:
      "Bluetooth permission is turned off for this app, so it cannot find the robot. Allow it in the phone's settings.",
    bluetooth_off: 'Bluetooth is off. Turn it on, and the app goes on by itself.',
    bluetooth_unsupported:
      'This phone has no Bluetooth Low Energy. Set the robot up with another phone.',
    scan_failed: 'The phone could not scan. Wait half a minute and scan again.',
    nothing_found: 'No robot was found. Check that it is switched on and near the phone.',
    out_of_reach: 'The robot is out of Bluetooth reach. Move closer and try again.',
    pairing_refused:
      "Bluetooth pairing did not finish. Retry, and enter the code on the robot's face. If the phone does not ask for it, forget the robot in its Bluetooth settings.",
    stale_pairing:
      "This phone seems to have a pairing from before the robot was reset. Forget the robot in the phone's Bluetooth settings, then try again.",
    disconnected: 'The Bluetooth connection dropped. Keep the phone near the robot and try again.',
    robot_silent: 'The robot connected but does not answer. Restart it and try again.',
    not_genuine:
      'This device could not prove that it is a genuine robot, so it was sent no password. Check that you chose yours.',
    bad_ticket:
      'Another phone has begun setting this robot up. Agree who keeps it; if that is you, connect again.',
    bad_key:
      "The robot no longer accepts this account's key. Unbind it under Device and add it again.",
    wrong_password: 'Wrong password. Check it and join again.',
    network_not_found:
      'Network not found. The robot needs 2.4\u00a0GHz. For a hotspot, switch it on, keep its settings page open, and choose 2.4\u00a0GHz or “Maximize Compatibility”.',
    no_internet:
      'The robot joined, but that network has no internet. Networks with a sign-in page do not work. Try another one.',
    join_timeout:
      'The robot did not report a join within a minute. Move it nearer the router and join again.',
    join_failed:
      'The robot could not join. Check that the network is on and has room for another device, or try another one.',
    no_answer: 'The robot did not answer.',
    unconfirmed: 'The robot did not confirm it, so it may not have happened.',
    expired: 'It reached the robot too late.',
    wrong_boot: 'The robot restarted.',
    superseded: 'Another phone changed it at the same moment.',
    invalid: "The robot's firmware does not offer that.",
    muted: 'The microphone is muted.',
    refused: 'The robot refused.',
    cancelled: 'It was cancelled.',
    unexpected: 'Something went wrong. Try again.',
    unreachable: 'The service cannot be reached.',
    storage_unavailable: 'The service cannot save anything just now. Try again later.',
    support_limit: 'This account has sent too many requests today. Try again tomorrow.',
    pairing_limit: 'This account has begun too many setups. Try again in ten minutes.',
    battery_unknown: "An update needs a battery of 30% or more, and the robot's level is unknown.",
    no_key:
      "Bluetooth needs this robot's key, which the service has not given yet. The app keeps asking.",
    robot_offline: 'The robot went offline.',
    unreadable:
      "The robot's answer could not be read. Restart the robot; if that does not help, tell support from Settings.",
  },
};
