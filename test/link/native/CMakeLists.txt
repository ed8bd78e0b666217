cmake_minimum_required(VERSION 3.18)
project(link_test_programs CXX)

set(CMAKE_CXX_STANDARD 20)
add_compile_options(-Wall -Wextra -Werror)
find_package(Threads REQUIRED)
add_subdirectory(../../../native/link link_core)

add_executable(link_core_server linkCoreServer.cpp)
target_link_libraries(link_core_server link_core Threads::Threads)

add_executable(click_recorder clickRecorder.cpp)
target_link_libraries(click_recorder jack)
